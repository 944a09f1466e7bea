import {createCaseRecord, formatCount, type CaseRecord} from '@dewmark/domain';
import {useState} from 'react';
import type {StackScreenProps} from '../../../app/navigation/types';
import {SwitchField} from '../../../shared/components/form';
import {Screen} from '../../../shared/components/layout';
import {Card} from '../../../shared/components/ui';
import {useLayoutSize, useSession} from '../../../shared/hooks';
import {useAccount} from '../../auth';
import {CaseForm} from '../components/form/CaseForm';

export function NewCaseScreen({navigation}: StackScreenProps<'NewCase'>) {
  const session = useSession();
  const {emergencyHours} = useAccount().organisation.clockDefaults;
  const isWide = useLayoutSize() === 'wide';
  const [isEmergency, setIsEmergency] = useState(false);
  const [initialRecord] = useState(() =>
    createCaseRecord({id: '', uprn: '', address: '', reportedAt: session.getNow()}),
  );

  function createCase(record: CaseRecord) {
    return session.cases.createCase(
      record,
      isEmergency ? [{type: 'emergencyRaised', wasFoundLater: false}] : [],
    );
  }

  function openCase(caseId: string) {
    if (isWide) {
      navigation.popTo('Tabs', {screen: 'Cases', params: {caseId}});
    } else {
      navigation.replace('CaseDetail', {caseId});
    }
  }

  return (
    <Screen>
      <CaseForm
        title="New case"
        subtitle="Only the address and UPRN are needed"
        initialRecord={initialRecord}
        saveRecord={createCase}
        onSaved={openCase}
        emergencySection={
          <Card>
            <SwitchField
              label="Emergency"
              hint={`The home must be made safe within ${formatCount(emergencyHours, 'hour')} of the report.`}
              tone="danger"
              value={isEmergency}
              onChange={setIsEmergency}
            />
          </Card>
        }
      />
    </Screen>
  );
}
