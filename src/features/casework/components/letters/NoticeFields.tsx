import type {NoticeOptions, NoticeType} from '@dewmark/domain';
import {ChoiceField, NoteField} from '../../../../shared/components/form';
import {Card} from '../../../../shared/components/ui';

const SAFE_TO_STAY_OPTIONS = [
  {value: true, label: 'Safe to stay'},
  {value: false, label: 'Not safe to stay'},
];

export interface NoticeFieldsProps {
  type: NoticeType;
  options: NoticeOptions;
  onChange(options: NoticeOptions): void;
}

export function NoticeFields({type, options, onChange}: NoticeFieldsProps) {
  switch (type) {
    case 'safetyAdvice':
      return (
        <Card>
          <ChoiceField
            label="If they follow the advice, can the household stay until the work is done?"
            options={SAFE_TO_STAY_OPTIONS}
            value={options.isSafeToStay}
            onChange={isSafeToStay => onChange({...options, isSafeToStay})}
          />
          <NoteField
            label="Advice for this home (optional)"
            hint="Write one step on each line. The standard advice follows yours."
            value={options.additionalAdvice}
            onChangeText={additionalAdvice => onChange({...options, additionalAdvice})}
          />
        </Card>
      );
    case 'noFurtherAction':
      return (
        <Card>
          <NoteField
            label="Why no further action is needed"
            hint="Write this for the tenant."
            value={options.reason}
            onChangeText={reason => onChange({...options, reason})}
          />
        </Card>
      );
    case 'workCompleted':
      return null;
  }
}
