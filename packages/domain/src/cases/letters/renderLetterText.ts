import type {Letter, LetterSection} from './letter';

function renderSection({heading, paragraphs, items}: LetterSection): string {
  const list = items.map(item => `- ${item}`).join('\n');
  return `${heading}\n${[...paragraphs, list].join('\n\n').trim()}`;
}

/** Renders a letter for sharing and for `summarySent.issuedText`. Lines are not wrapped. */
export function renderLetterText(letter: Letter): string {
  return [
    [letter.senderName, letter.date, letter.reference].join('\n'),
    letter.recipientLines.join('\n'),
    letter.title,
    letter.salutation,
    ...letter.paragraphs,
    ...letter.sections.map(renderSection),
    letter.closingLines.join('\n'),
  ].join('\n\n');
}
