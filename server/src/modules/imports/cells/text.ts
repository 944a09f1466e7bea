import {getKeys} from '@dewmark/domain';
import {normaliseKeyword} from '../reader/columns';
import type {Row} from '../reader/rows';

const LIST_SEPARATOR_PATTERN = /[,;/|+\n]/;
const CONJUNCTION_PATTERN = /\band\b|&/i;

/** The values that a column accepts. */
interface Vocabulary<Key extends string> {
  findKey: (text: string) => Key | undefined;
  advice: string;
}

/** Also replaces control characters and no-break spaces. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Accepts each key, label and alias, whatever its case, spacing and punctuation. */
export function createVocabulary<Key extends string>(
  labels: Readonly<Record<Key, string>>,
  aliases: Partial<Record<NoInfer<Key>, string[]>> = {},
): Vocabulary<Key> {
  const keysByName = new Map(
    getKeys(labels).flatMap(key =>
      [key, labels[key], ...(aliases[key] ?? [])].map(
        name => [normaliseKeyword(name), key] as const,
      ),
    ),
  );
  return {
    findKey: text => keysByName.get(normaliseKeyword(text)),
    advice: `Choose from: ${Object.values(labels).join(', ')}`,
  };
}

/** Returns null for an empty cell. */
export function readChoice<Field extends string, Key extends string>(
  row: Row<Field>,
  field: Field,
  {findKey, advice}: Vocabulary<Key>,
): Key | null {
  const text = row.getValue(field);
  const key = text === '' ? null : findKey(text);
  if (key === undefined) {
    throw row.createError(field, advice);
  }
  return key;
}

/** Reads a list such as "Damp and mould; Fire and explosions". */
export function readChoices<Field extends string, Key extends string>(
  row: Row<Field>,
  field: Field,
  {findKey, advice}: Vocabulary<Key>,
): Key[] {
  const keys = row
    .getValue(field)
    .split(LIST_SEPARATOR_PATTERN)
    .flatMap(name => (findKey(name) ? [name] : name.split(CONJUNCTION_PATTERN)))
    .filter(name => !['', 'none'].includes(normaliseKeyword(name)))
    .map(findKey);
  if (!keys.every(key => key !== undefined)) {
    throw row.createError(field, advice);
  }
  return [...new Set(keys)];
}
