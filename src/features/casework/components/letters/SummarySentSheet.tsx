import {SUMMARY_METHOD_LABELS, validateCaseEvent, type SummaryMethod} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ActionError} from '../../../../services/session';
import {buildOptions, ChoiceField} from '../../../../shared/components/form';
import {Sheet} from '../../../../shared/components/layout';
import {Banner, Button, useShowToast} from '../../../../shared/components/ui';
import {useGuardedSave, useSession} from '../../../../shared/hooks';
import type {CaseInput} from '../../caseInput';

interface SummarySentSheetProps {
  input: CaseInput;
  issuedText: string;
  initialMethod: SummaryMethod;
  onClose(): void;
}

/** Takes no earlier time, because `issuedText` carries today's date. */
export function SummarySentSheet({
  input,
  issuedText,
  initialMethod,
  onClose,
}: SummarySentSheetProps) {
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [method, setMethod] = useState(initialMethod);
  const caseId = input.caseRecord.id;

  async function recordSummary(now: string) {
    const event = {type: 'summarySent', method, issuedText, occurredAt: now} as const;
    const [problem] = Object.values(validateCaseEvent(event, {...input, now}));
    if (problem) {
      throw new ActionError('invalidInput', problem);
    }
    await session.cases.recordEvents(caseId, [event]);
  }

  const {startSave, isSubmitted, errorMessage} = useGuardedSave(recordSummary, {
    onSuccess() {
      onClose();
      showToast({message: 'Saved: written summary sent'});
      navigation.dispatch(StackActions.pop());
    },
  });

  function openEventForm() {
    onClose();
    navigation.dispatch(StackActions.replace('RecordEvent', {caseId, eventType: 'summarySent'}));
  }

  return (
    <Sheet
      title="Record the summary as sent"
      subtitle="The case keeps the exact text, with the current time."
      onClose={onClose}
      footer={
        <Button label="Save" isLoading={isSubmitted} onPress={() => startSave(session.getNow())} />
      }>
      <ChoiceField
        label="How was it sent?"
        options={buildOptions(SUMMARY_METHOD_LABELS)}
        value={method}
        onChange={setMethod}
      />
      <Button
        label="It was sent earlier, or written elsewhere"
        variant="link"
        onPress={openEventForm}
      />
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
