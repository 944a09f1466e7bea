import {convertToLondonDate, formatLongDate} from '../../time';
import type {CaseClockInput} from '../clocks/types';
import type {CaseRecord} from '../types';

/** A renderer prints the heading, then the paragraphs, then the items as a bulleted list. */
export interface LetterSection {
  heading: string;
  paragraphs: string[];
  items: string[];
}

/** A letter to a tenant. Every value is finished text, and the fields are in reading order. */
export interface Letter {
  senderName: string;
  date: string;
  reference: string;
  recipientLines: string[];
  title: string;
  salutation: string;
  paragraphs: string[];
  sections: LetterSection[];
  closingLines: string[];
}

export interface LetterOrganisation {
  name: string;
  contact: {address: string; phone: string; email: string};
  dutyPhone: string;
}

/** The letter is dated `now`. */
export interface LetterInput extends CaseClockInput {
  caseRecord: CaseClockInput['caseRecord'] &
    Pick<CaseRecord, 'uprn' | 'address' | 'tenantName' | 'externalRef'>;
  organisation: LetterOrganisation;
}

export function createSection(
  heading: string,
  paragraphs: string[],
  items: string[] = [],
): LetterSection {
  return {heading, paragraphs, items};
}

function removeBlankLines(lines: string[]): string[] {
  return lines.map(line => line.trim()).filter(line => line !== '');
}

export function splitParagraphs(text: string): string[] {
  return removeBlankLines(text.split('\n'));
}

export function formatLetterDate(instant: string): string {
  return formatLongDate(convertToLondonDate(instant));
}

export function listContactLines({contact, dutyPhone}: LetterOrganisation): string[] {
  return Object.entries({
    Phone: contact.phone,
    Email: contact.email,
    Post: contact.address,
    'In an emergency': dutyPhone,
  })
    .filter(([, value]) => value.trim() !== '')
    .map(([label, value]) => `${label}: ${splitParagraphs(value).join(', ')}`);
}

function buildContactSection(organisation: LetterOrganisation): LetterSection {
  return createSection(
    'How to contact us',
    [
      `Please contact ${organisation.name} if you have a question, if the problem gets worse or if anyone’s health changes. You can also ask for this letter in large print.`,
    ],
    listContactLines(organisation),
  );
}

/** Adds the parts that every letter shares, and leaves out empty sections. */
export function createLetter(
  {caseRecord, organisation, now}: LetterInput,
  body: Pick<Letter, 'title' | 'paragraphs' | 'sections'>,
): Letter {
  const tenantName = caseRecord.tenantName.trim();
  return {
    senderName: organisation.name,
    date: formatLetterDate(now),
    reference: `Our reference: ${caseRecord.externalRef ?? caseRecord.uprn}`,
    recipientLines: removeBlankLines([tenantName, ...caseRecord.address.split(',')]),
    title: body.title,
    salutation: `Dear ${tenantName || 'resident'},`,
    paragraphs: body.paragraphs,
    sections: [...body.sections, buildContactSection(organisation)].filter(
      ({paragraphs, items}) => paragraphs.length > 0 || items.length > 0,
    ),
    closingLines: ['Yours sincerely,', organisation.name],
  };
}
