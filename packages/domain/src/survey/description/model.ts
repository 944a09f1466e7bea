import {getKeys} from '../../getKeys';
import {formatQuantity} from '../../text';
import type {Assessment, ResultStatus} from '../guidance';

export interface DescribedField {
  /** Unique within its item. */
  label: string;
  value: string;
  /** Calculated or captured by the device, not entered by the surveyor. */
  isGenerated?: boolean;
  /** Needs the full width: prose or a hash. */
  isLongText?: boolean;
  /** Compared in place of `value`, where that text does not identify what is stored. */
  rawValue?: unknown;
}

export interface DescribedItem {
  /** Unique within its section, and the same in every version of the survey. */
  key: string;
  /** What the item is, such as "Reading". Null when adding or removing it is not reported. */
  noun: string | null;
  /** The title of the room, fabric element or other item that this one belongs to. */
  parentTitle: string | null;
  /** Null for the one item that stands for its whole section. */
  title: string | null;
  status: ResultStatus | null;
  /** Fields with no value are omitted. */
  fields: DescribedField[];
  /** Values that the titles and `status` already show. They are compared, but not rendered. */
  headingFields: DescribedField[];
  photoIds: readonly string[];
}

export type OptionalField = DescribedField | null;
type FieldOptions = Omit<DescribedField, 'label' | 'value'>;

interface ItemInput extends Partial<Omit<DescribedItem, 'fields' | 'headingFields'>> {
  key: string;
  fields: OptionalField[];
  headingFields?: OptionalField[];
}

export function createItem(input: ItemInput): DescribedItem {
  const {key, noun = null, parentTitle = null, title = null, status, photoIds = []} = input;
  return {
    key,
    noun,
    parentTitle,
    title,
    status: status ? {label: status.label, tone: status.tone} : null,
    fields: input.fields.filter(field => field !== null),
    headingFields: input.headingFields?.filter(field => field !== null) ?? [],
    photoIds,
  };
}

export function describeText(
  label: string,
  value: string | null | undefined,
  options?: FieldOptions,
): OptionalField {
  return value ? {label, value, ...options} : null;
}

export function describeNote(label: string, note: string | null): OptionalField {
  return describeText(label, note, {isLongText: true});
}

export function describeChoice<Key extends string>(
  label: string,
  key: Key | null,
  labels: Readonly<Record<Key, string>>,
): OptionalField {
  return describeText(label, key && labels[key]);
}

/** Lists `keys` in the order of `labels`, so that the order of selection is not a difference. */
export function describeChoices<Key extends string>(
  label: string,
  keys: readonly Key[],
  labels: Readonly<Record<Key, string>>,
): OptionalField {
  const selectedKeys = getKeys(labels).filter(key => keys.includes(key));
  return describeText(label, selectedKeys.map(key => labels[key]).join(', '));
}

export function describeFlag(label: string, value: boolean): OptionalField {
  return describeText(label, value ? 'Yes' : 'No');
}

export function describeQuantity(
  label: string,
  value: number | null,
  unit: string,
  minDecimalCount = 0,
): OptionalField {
  return value === null ? null : {label, value: formatQuantity(value, unit, minDecimalCount)};
}

export function describeGenerated<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string,
): OptionalField {
  return value === null ? null : {label, value: formatValue(value), isGenerated: true};
}

export function describeResult(status: ResultStatus | null): OptionalField {
  return describeText('Result', status?.label, {isGenerated: true});
}

export function describeGuidance(assessment: Assessment | null): OptionalField {
  return describeText('Guidance', assessment?.detail, {isGenerated: true, isLongText: true});
}
