/** The inverse of the domain's `renderLetterText`. Every character is in a group or a line break. */
const LETTER_PATTERN = new RegExp(
  [
    '^(?<senderName>.+)\n(?<details>.+\nOur reference: .+)',
    '(?<recipient>.+(?:\n.+)*)',
    '(?<title>.+)',
    '(?<body>[^]+)',
    '(?<valediction>.+)\n(?<signatory>.+)$',
  ].join('\n\n'),
);
const ITEM_PREFIX = '- ';

export type LetterParts = Record<
  'senderName' | 'details' | 'recipient' | 'title' | 'body' | 'valediction' | 'signatory',
  string
>;

export interface BodyLine {
  type: 'heading' | 'paragraph' | 'item';
  text: string;
}

/** Returns null for text with another structure, such as a summary that a housing system wrote. */
export function parseLetterText(text: string): LetterParts | null {
  return (LETTER_PATTERN.exec(text)?.groups as LetterParts | undefined) ?? null;
}

/** A heading is the only line, other than a list item, that no blank line follows. */
export function parseLetterBody(body: string): BodyLine[] {
  return body.split('\n\n').flatMap(paragraph =>
    paragraph.split('\n').map((text, index, lines): BodyLine => {
      if (text.startsWith(ITEM_PREFIX)) {
        return {type: 'item', text: text.slice(ITEM_PREFIX.length)};
      }
      return {type: index === 0 && lines.length > 1 ? 'heading' : 'paragraph', text};
    }),
  );
}
