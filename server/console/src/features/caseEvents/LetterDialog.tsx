import {buildNotice, LETTER_TYPE_LABELS, type NoticeType} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {
  bindField,
  CheckboxField,
  ChoiceGroup,
  createOptions,
  FormDialog,
  saveFile,
  TextAreaField,
} from '@/ui';
import {LetterPreview} from './LetterPreview';
import {buildLetterFileName, requestLetter} from './requestLetter';
import type {CaseDialogProps} from './types';

const SAFETY_OPTIONS = createOptions({yes: 'Yes', no: 'No'});

interface LetterFormValues {
  isSafeToStay: 'yes' | 'no' | null;
  additionalAdvice: string;
  reason: string;
  isLargePrint: boolean;
}

/** Asks for the decision that a letter must state, previews the letter and downloads its PDF. */
export function LetterDialog({type, input, onClose}: CaseDialogProps & {type: NoticeType}) {
  const form = useForm<LetterFormValues>({
    defaultValues: {isSafeToStay: null, additionalAdvice: '', reason: '', isLargePrint: false},
  });
  const values = form.watch();
  const isSafeToStay = values.isSafeToStay && values.isSafeToStay === 'yes';
  const letter = buildNotice(type, input, {...values, isSafeToStay});

  async function downloadLetter() {
    const query = {...values, isSafeToStay: isSafeToStay ?? undefined};
    const {data = new Blob()} = await requestLetter(input, type, query);
    saveFile(buildLetterFileName(input, type), data);
    onClose();
  }

  return (
    <FormDialog
      title={LETTER_TYPE_LABELS[type]}
      description="After you send this letter, choose Log contact to keep a record of it."
      size="wide"
      submitLabel="Download PDF"
      form={form}
      onSubmit={downloadLetter}
      onClose={onClose}>
      {type === 'safetyAdvice' && (
        <>
          <ChoiceGroup
            label="With this advice, is it safe to stay in the home?"
            type="radio"
            options={SAFETY_OPTIONS}
            {...bindField(form, 'isSafeToStay')}
          />
          <TextAreaField
            label="Advice for this home (optional)"
            hint="Put each step on its own line."
            {...bindField(form, 'additionalAdvice')}
          />
        </>
      )}
      {type === 'noFurtherAction' && (
        <TextAreaField
          label="Why no further action is needed"
          {...bindField(form, 'reason', {required: 'Give the tenant a reason'})}
        />
      )}
      <CheckboxField label="Large print" {...bindField(form, 'isLargePrint')} />
      {letter && <LetterPreview letter={letter} />}
    </FormDialog>
  );
}
