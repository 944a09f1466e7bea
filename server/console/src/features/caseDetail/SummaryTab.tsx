import {getReviewState, shouldPromptForAccommodation} from '@dewmark/domain';
import {IoHomeOutline} from 'react-icons/io5';
import {EVENT_ICONS} from '@/features/caseEvents';
import {SidebarLayout} from '@/features/cases';
import {Banner, Button, LinkButton} from '@/ui';
import {HouseholdCard, ReportCard, VisitCard} from './DetailCards';
import {MilestonesCard} from './MilestonesCard';
import {NextActionCard} from './NextActionCard';
import {listSealedSurveys} from './sealedSurveys';
import {useCaseContext} from './useCaseContext';
import {WorkItemsCard} from './WorkItemsCard';

function AccommodationPrompt() {
  const {input, openEventForm} = useCaseContext();
  if (!shouldPromptForAccommodation(input)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={EVENT_ICONS.accommodationOffered}
      title="Will the home be safe in time?"
      action={
        <Button size="small" onClick={() => openEventForm({type: 'accommodationOffered'})}>
          Record offer
        </Button>
      }>
      If not, the household must be offered somewhere suitable to stay.
    </Banner>
  );
}

function ReviewPrompt() {
  const {caseRecord, events} = useCaseContext().input;
  const [newest] = listSealedSurveys(caseRecord);
  if (
    !newest ||
    caseRecord.status === 'closed' ||
    getReviewState(events, newest.entry.surveyId) !== 'awaiting'
  ) {
    return null;
  }
  return (
    <Banner
      tone="info"
      title={`Survey version ${newest.entry.version} is awaiting review`}
      action={
        <LinkButton size="small" to="surveys">
          Review survey
        </LinkButton>
      }
    />
  );
}

export function SummaryTab() {
  const {uprn} = useCaseContext().input.caseRecord;
  return (
    <SidebarLayout
      sidebar={
        <>
          <VisitCard />
          <ReportCard />
          <HouseholdCard />
          <LinkButton icon={IoHomeOutline} to={`/properties/${uprn}`}>
            Property history
          </LinkButton>
        </>
      }>
      <NextActionCard />
      <AccommodationPrompt />
      <ReviewPrompt />
      <MilestonesCard />
      <WorkItemsCard />
    </SidebarLayout>
  );
}
