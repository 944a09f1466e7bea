import {filterEvents, formatDateTime, getActiveEvents} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import type {SurveyDetail} from '../../../../services/session';
import {Row} from '../../../../shared/components/layout';
import {Banner, Button} from '../../../../shared/components/ui';
import type {CaseSectionProps} from '../../hooks/useCaseActions';

/** A lead's last verdict on the newest sealed version of a survey, and the buttons to give one. */
export function SurveyReview({survey, input, actions}: CaseSectionProps & {survey: SurveyDetail}) {
  const navigation = useNavigation();
  const review = filterEvents(getActiveEvents(input.events), 'surveyApproved', 'surveyReturned')
    .filter(({surveyId}) => surveyId === survey.id)
    .at(-1);
  const correctAction = {
    label: 'Correct this survey',
    onPress: () => navigation.navigate('Correction', {surveyId: survey.id}),
  };

  if (review?.type === 'surveyApproved') {
    return (
      <Banner
        tone="success"
        title={`Approved on ${formatDateTime(review.occurredAt)}`}
        message={review.comment}
      />
    );
  }
  return (
    <>
      {review && (
        <Banner
          tone="warning"
          icon="arrow-undo"
          title="Returned for correction"
          message={review.comment}
          action={survey.pendingCorrectionId === null ? correctAction : undefined}
        />
      )}
      {actions.recordableEventTypes.includes('surveyApproved') && (
        <Row wrap gap="xl">
          <Button
            label="Approve"
            icon="checkmark-circle-outline"
            variant="link"
            onPress={() => actions.openEventForm('surveyApproved', survey.id)}
          />
          <Button
            label="Return"
            icon="arrow-undo-outline"
            variant="link"
            onPress={() => actions.openEventForm('surveyReturned', survey.id)}
          />
        </Row>
      )}
    </>
  );
}
