import {getKeys} from '@dewmark/domain';

export interface FieldDefinition {
  label: string;
  /** Other headers with this meaning, most certain first. */
  aliases: string[];
  isRequired?: boolean;
  /** Whether several columns may have this field, as "Address 1" and "Address 2" do. */
  isRepeatable?: boolean;
}

export type FieldDefinitions<Field extends string> = Record<Field, FieldDefinition>;

/** The field of each column, or null for a column that is ignored. */
export type Mapping<Field extends string> = (Field | null)[];

/** Reduces a header or keyword to its letters and digits, for comparison. */
export function normaliseKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Ignores a note in brackets, as in "Easting (m)". */
function normaliseHeader(header: string): string {
  return normaliseKeyword(header.replace(/\([^()]*\)$/, ''));
}

/** Returns the indexes of the headers that mean the field, or of the most certain among them. */
function findColumnIndexes(headerKeys: string[], definition: FieldDefinition): number[] {
  const {label, aliases, isRepeatable} = definition;
  const keys = isRepeatable ? headerKeys.map(key => key.replace(/\d$/, '')) : headerKeys;
  const indexesByName = [label, ...aliases]
    .map(normaliseKeyword)
    .map(name => keys.flatMap((key, index) => (key === name ? [index] : [])));
  return isRepeatable
    ? indexesByName.flat()
    : (indexesByName.find(indexes => indexes.length > 0) ?? []);
}

export function recogniseColumns<Field extends string>(
  headers: string[],
  definitions: FieldDefinitions<Field>,
): Mapping<Field> {
  const headerKeys = headers.map(normaliseHeader);
  const mapping: Mapping<Field> = headers.map(() => null);
  for (const field of getKeys(definitions)) {
    for (const index of findColumnIndexes(headerKeys, definitions[field])) {
      mapping[index] = field;
    }
  }
  return mapping;
}

/** Returns why no row could be read with `mapping`, in the user's words, or null. */
export function findMappingProblem<Field extends string>(
  mapping: Mapping<Field>,
  definitions: FieldDefinitions<Field>,
): string | null {
  for (const field of getKeys(definitions)) {
    const {label, isRequired, isRepeatable} = definitions[field];
    const columnCount = mapping.filter(mappedField => mappedField === field).length;
    if (columnCount === 0 && isRequired) {
      return `The “${label}” column is missing. Give a column that heading, or choose which one holds it.`;
    }
    if (columnCount > 1 && !isRepeatable) {
      return `${columnCount} columns are read as “${label}”. Keep one and ignore the rest.`;
    }
  }
  return null;
}
