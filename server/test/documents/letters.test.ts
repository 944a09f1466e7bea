import {
  type CaseEventOfType,
  type CaseEventRecord,
  STATUTORY_CLOCK_DEFAULTS,
} from '@dewmark/domain';
import {describe, expect, test} from 'vitest';
import {composeLetter} from '../../src/modules/documents/letters/composeLetter';
import {
  parseLetterBody,
  parseLetterText,
} from '../../src/modules/documents/letters/parseLetterText';
import {buildCaseRecord, VISITED_AT} from '../support/builders';

const LATER = '2027-01-12T09:00:00.000Z';
const INVESTIGATION: CaseEventOfType<'investigationCompleted'> = {
  id: 'investigation',
  type: 'investigationCompleted',
  occurredAt: VISITED_AT,
  outcome: 'significantHazard',
  hazardTypes: [],
  findings: 'The fan has failed.',
  needsFurtherInvestigation: true,
  workItems: [],
  surveyId: null,
};
const SUMMARY: CaseEventOfType<'summarySent'> = {
  id: 'summary',
  type: 'summarySent',
  occurredAt: VISITED_AT,
  method: 'handedOver',
  issuedText: 'The text that was issued',
};

function buildInput(...events: CaseEventRecord[]) {
  return {
    caseRecord: buildCaseRecord({tenantName: 'Amina Begum'}),
    organisation: {name: 'Test Homes', contact: {address: '', phone: '', email: ''}, dutyPhone: ''},
    events,
    clockDefaults: STATUTORY_CLOCK_DEFAULTS,
    bankHolidays: [],
    now: LATER,
  };
}

describe('composeLetter', () => {
  test('returns the issued text of a summary that was sent', () => {
    expect(composeLetter('summary', buildInput(INVESTIGATION, SUMMARY), {})).toBe(
      'The text that was issued',
    );
  });

  test.each<[string, CaseEventRecord[]]>([
    ['none was sent', []],
    ['the one sent stored no text', [{...SUMMARY, issuedText: null}]],
    [
      'the one sent was voided',
      [
        SUMMARY,
        {
          id: 'void',
          type: 'eventVoided',
          occurredAt: LATER,
          eventId: 'summary',
          reason: 'Wrong case',
        },
      ],
    ],
    [
      'another investigation followed',
      [SUMMARY, {...INVESTIGATION, id: 'second', occurredAt: LATER}],
    ],
  ])('writes a summary dated today when %s', (_description, events) => {
    const text = composeLetter('summary', buildInput(INVESTIGATION, ...events), {});

    expect(text).toMatch(/^Test Homes\nTuesday 12 January 2027\n/);
  });

  test.each([
    [true, 'We think that these steps will lower the risk'],
    [false, 'We do not think that any steps'],
  ])('gives the opinion for isSafeToStay %s', (isSafeToStay, expectedText) => {
    expect(composeLetter('safetyAdvice', buildInput(), {isSafeToStay})).toContain(expectedText);
  });

  test('gives a finding of no hazard as the reason for no further action', () => {
    const input = buildInput({...INVESTIGATION, outcome: 'noHazard', findings: 'The wall is dry.'});

    expect(composeLetter('noFurtherAction', input, {})).toContain('decided this\nThe wall is dry.');
  });

  test('never gives the findings of a hazard as the reason for no further action', () => {
    expect(() => composeLetter('noFurtherAction', buildInput(INVESTIGATION), {})).toThrow(
      'Say why no further action is needed',
    );
  });
});

describe('parseLetterText', () => {
  test('finds the parts of a letter that the domain rendered', () => {
    expect(parseLetterText(composeLetter('summary', buildInput(INVESTIGATION), {}))).toMatchObject({
      senderName: 'Test Homes',
      details: 'Tuesday 12 January 2027\nOur reference: 999000000001',
      recipient: 'Amina Begum\n14 Alder Road\nMillbeck\nMB4 2QT',
      title: 'Summary of our investigation at your home',
      valediction: 'Yours sincerely,',
      signatory: 'Test Homes',
    });
  });

  test('returns null for text with another structure', () => {
    expect(parseLetterText('Dear Amina,\n\nWe found mould.')).toBeNull();
  });
});

test('parseLetterBody tells headings from paragraphs and list items', () => {
  expect(parseLetterBody('Dear Amina,\n\nNext\nWe will:\n\n- Treat the wall\n- Fit a fan')).toEqual(
    [
      {type: 'paragraph', text: 'Dear Amina,'},
      {type: 'heading', text: 'Next'},
      {type: 'paragraph', text: 'We will:'},
      {type: 'item', text: 'Treat the wall'},
      {type: 'item', text: 'Fit a fan'},
    ],
  );
});
