import {getKeys} from '@dewmark/domain';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

/** Converts one of the domain's label tables, such as `ROLE_LABELS`. */
export function createOptions<Value extends string>(
  labels: Readonly<Record<Value, string>>,
): Option<Value>[] {
  return getKeys(labels).map(value => ({value, label: labels[value]}));
}
