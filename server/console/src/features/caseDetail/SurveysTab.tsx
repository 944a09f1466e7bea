import {diffSurveys, formatDateTime, formatSurveyCounts, joinLabelParts} from '@dewmark/domain';
import {IoClipboardOutline} from 'react-icons/io5';
import {useSearchParams} from 'react-router';
import type {Schemas} from '@/api';
import {SidebarLayout} from '@/features/cases';
import {SurveyReport} from '@/features/surveys';
import {Banner, Caption, Card, ChangeList, EmptyState} from '@/ui';
import {listSealedSurveys, type SealedSurvey} from './sealedSurveys';
import {ReviewCard, SealCard, VersionsCard} from './SurveyCards';
import {useCaseContext} from './useCaseContext';

function DraftBanner({draft}: {draft: Schemas['Survey']}) {
  return (
    <Banner
      tone="info"
      title={`${draft.createdBy.displayName} has a ${draft.parentId ? 'correction' : 'survey'} in progress`}>
      {joinLabelParts(`Started ${formatDateTime(draft.startedAt)}`, formatSurveyCounts(draft))}
    </Banner>
  );
}

function DifferencesCard({survey}: {survey: Schemas['Survey']}) {
  const parent = useCaseContext().input.caseRecord.surveys.find(({id}) => id === survey.parentId);
  if (!parent) {
    return null;
  }
  const changes = diffSurveys(parent, survey);
  return (
    <Card title={`Changes from version ${parent.version}`} description={survey.correctionReason}>
      {changes.length > 0 ? (
        <ChangeList changes={changes} />
      ) : (
        <Caption>No values were changed.</Caption>
      )}
    </Card>
  );
}

function SealedSurveyView({entry, survey}: SealedSurvey) {
  const sidebar = (
    <>
      {survey && <ReviewCard surveyId={survey.id} />}
      <VersionsCard selectedId={entry.surveyId} />
      {survey && <SealCard entry={entry} />}
    </>
  );
  return (
    <SidebarLayout sidebar={sidebar} isSidebarFirst>
      {survey ? (
        <>
          <DifferencesCard survey={survey} />
          <SurveyReport survey={survey} />
        </>
      ) : (
        <Banner tone="danger" title="This sealed survey cannot be read">
          Its stored record has changed. Verify the chain on the Audit tab, and tell whoever runs
          your Dewmark server.
        </Banner>
      )}
    </SidebarLayout>
  );
}

export function SurveysTab() {
  const {caseRecord} = useCaseContext().input;
  const requestedId = useSearchParams()[0].get('survey');
  const sealedSurveys = listSealedSurveys(caseRecord);
  const selected =
    sealedSurveys.find(({entry}) => entry.surveyId === requestedId) ?? sealedSurveys[0];
  const drafts = caseRecord.surveys.filter(({status}) => status === 'draft');

  return (
    <>
      {drafts.map(draft => (
        <DraftBanner key={draft.id} draft={draft} />
      ))}
      {selected ? (
        <SealedSurveyView {...selected} />
      ) : (
        <Card>
          <EmptyState
            icon={IoClipboardOutline}
            title="No sealed survey yet"
            message="A survey appears here once the surveyor has finalised it in the app and their device has synced."
          />
        </Card>
      )}
    </>
  );
}
