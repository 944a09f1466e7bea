import {Stack} from '../../../../shared/components/layout';
import {AppText, Card, DividedList, IconCircle, ListRow} from '../../../../shared/components/ui';
import {ReviewBanner, ReviewButtons} from '../../../audit';
import {useLastSealedSurvey} from '../../hooks/propertyQueries';
import type {CaseSectionProps} from '../../hooks/useCaseActions';
import {SurveyRow} from './SurveyRow';

export function SurveysCard({input, actions}: CaseSectionProps) {
  const {uprn, status, surveys} = input.caseRecord;
  const lastSealedSurvey = useLastSealedSurvey(uprn);
  const canStartSurvey = status !== 'closed' && !actions.hasDraft;
  return (
    <Card title="Surveys">
      <DividedList>
        {surveys.length === 0 && <AppText color="secondaryText">No surveys on this case.</AppText>}
        {[...surveys].reverse().map(survey => (
          <Stack key={survey.id} gap="sm">
            <SurveyRow survey={survey} />
            {survey.isNewestVersion && (
              <ReviewBanner survey={survey} caseDetail={input.caseRecord} />
            )}
            <ReviewButtons survey={survey} caseDetail={input.caseRecord} />
          </Stack>
        ))}
        {canStartSurvey && lastSealedSurvey && (
          <ListRow
            title="Start a revisit"
            subtitle="Keeps the last survey’s rooms and fabric"
            leading={<IconCircle icon="repeat" tone="brand" />}
            onPress={() => actions.startRevisit(lastSealedSurvey.id)}
          />
        )}
      </DividedList>
    </Card>
  );
}
