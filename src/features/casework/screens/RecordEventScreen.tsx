import {getEventFormTitle} from '@dewmark/domain';
import type {StackScreenProps} from '../../../app/navigation/types';
import {FormHeader} from '../../../shared/components/form';
import {Screen} from '../../../shared/components/layout';
import {CaseLoader} from '../components/CaseLoader';
import {EventForm} from '../components/EventForm';

export function RecordEventScreen({route}: StackScreenProps<'RecordEvent'>) {
  const {caseId, eventType, targetId} = route.params;
  return (
    <Screen>
      <CaseLoader
        caseId={caseId}
        fallbackHeader={<FormHeader title={getEventFormTitle(eventType)} />}>
        {caseDetail => (
          <EventForm caseDetail={caseDetail} eventType={eventType} targetId={targetId} />
        )}
      </CaseLoader>
    </Screen>
  );
}
