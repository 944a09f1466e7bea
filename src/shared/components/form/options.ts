import {getKeys} from '@dewmark/domain';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** Converts one of the domain's label tables to picker options, in declaration order. */
export function buildOptions<Value extends string>(
  labels: Readonly<Record<Value, string>>,
): Option<Value>[] {
  return getKeys(labels).map(value => ({value, label: labels[value]}));
}
