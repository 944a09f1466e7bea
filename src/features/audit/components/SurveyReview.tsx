import {
  canRecordEventType,
  findLatestReview,
  formatDateTime,
  joinLabelParts,
} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {CaseEventDetail} from '../../../services/session';
import {Row} from '../../../shared/components/layout';
import {Banner, Button} from '../../../shared/components/ui';
import {useAccount} from '../../auth';
import type {SurveyProps} from './SurveyLoader';

const VERDICT_BANNERS = {
  surveyApproved: {tone: 'success', icon: 'checkmark-circle', title: 'Approved'},
  surveyReturned: {tone: 'warning', icon: 'arrow-undo', title: 'Returned for correction'},
} as const;

function describeReview({comment, actor, occurredAt}: CaseEventDetail & {comment: string}): string {
  const byline = joinLabelParts(actor?.displayName ?? null, formatDateTime(occurredAt));
  return comment ? `${comment}\n${byline}` : byline;
}

/** A lead's latest verdict on the survey, if there is one. */
export function ReviewBanner({survey, caseDetail}: SurveyProps) {
  const review = findLatestReview(caseDetail.events, survey.id);
  return review && <Banner {...VERDICT_BANNERS[review.type]} message={describeReview(review)} />;
}

/** Shown to a lead until the newest version is approved. */
export function ReviewButtons({survey, caseDetail}: SurveyProps) {
  const navigation = useNavigation();
  const {role} = useAccount().user;
  const review = findLatestReview(caseDetail.events, survey.id);
  const canReview =
    survey.isNewestVersion &&
    review?.type !== 'surveyApproved' &&
    canRecordEventType(role, 'surveyApproved');

  function openReviewForm(eventType: keyof typeof VERDICT_BANNERS) {
    navigation.navigate('RecordEvent', {caseId: caseDetail.id, eventType, targetId: survey.id});
  }

  if (!canReview) {
    return null;
  }
  return (
    <Row wrap>
      <Button
        label="Approve"
        icon="checkmark-circle-outline"
        variant="secondary"
        onPress={() => openReviewForm('surveyApproved')}
        style={styles.button}
      />
      <Button
        label="Return"
        icon="arrow-undo-outline"
        variant="secondary"
        onPress={() => openReviewForm('surveyReturned')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
