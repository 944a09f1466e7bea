import {
  describeCaseEvent,
  filterEvents,
  formatDateTime,
  getActiveEvents,
  shouldPromptForAccommodation,
} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {CaseDetail, CaseEventDetail} from '../../../../services/session';
import {Banner} from '../../../../shared/components/ui';
import {UnsentEmergencyBanner} from '../../../casework';
import {useSyncSummary} from '../../../sync';
import type {CaseSectionProps} from '../../hooks/useCaseActions';

function isEmergencyTrigger(event: CaseEventDetail): boolean {
  return (
    event.type === 'emergencyRaised' ||
    (event.type === 'investigationCompleted' && event.outcome === 'emergencyHazard')
  );
}

function hasUnsentEmergency({emergency, events}: CaseDetail): boolean {
  return (
    emergency && getActiveEvents(events).some(event => event.isPending && isEmergencyTrigger(event))
  );
}

export function CaseNotices({input, actions}: CaseSectionProps) {
  const navigation = useNavigation();
  const {status, syncState, events} = input.caseRecord;
  const isSyncBlocked = useSyncSummary(({isOnline, lastError}) => !isOnline || lastError !== null);
  const isSyncFailed = syncState === 'failed';
  const closure = filterEvents(getActiveEvents(events), 'caseClosed').at(-1);
  return (
    <>
      {(isSyncBlocked || isSyncFailed) && hasUnsentEmergency(input.caseRecord) && (
        <UnsentEmergencyBanner />
      )}
      {isSyncFailed && (
        <Banner
          tone="danger"
          title="A change to this case could not be sent"
          message="It is safe on this device."
          action={{
            label: 'See why',
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Sync'})),
          }}
        />
      )}
      {shouldPromptForAccommodation(input) && (
        <Banner
          tone="warning"
          icon="bed"
          message="If the home cannot be made safe in time, offer the household somewhere else to stay."
          action={{
            label: 'Record an offer',
            onPress: () => actions.openEventForm('accommodationOffered'),
          }}
        />
      )}
      {status === 'closed' && closure && (
        <Banner
          tone="neutral"
          icon="archive"
          title={`Closed on ${formatDateTime(closure.occurredAt)}`}
          message={describeCaseEvent(closure, events).detail}
        />
      )}
    </>
  );
}
