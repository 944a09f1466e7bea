import {
  buildNoFurtherActionLetter,
  buildSafetyAdviceLetter,
  buildWorkCompletedLetter,
  buildWrittenSummary,
  type LetterInput,
  listSummaryWarnings,
  renderLetterText,
} from '../../src';
import {
  buildCompletedEvents,
  buildInput,
  buildInvestigation,
  buildNoteEvent,
  buildWaiver,
  PREVENTATIVE_ITEM,
  SAFETY_ITEM,
} from './builders';

const investigation = buildInvestigation('2027-01-11', {
  findings: 'There is mould behind the wardrobe.',
  workItems: [PREVENTATIVE_ITEM, SAFETY_ITEM],
});
const safetyWork = buildNoteEvent('safetyWorkCompleted', '2027-01-12');

function renderSummary(input: LetterInput): string | null {
  const letter = buildWrittenSummary(input);
  return letter && renderLetterText(letter);
}

describe('the written summary', () => {
  const hazardFinding = buildInvestigation('2027-01-11');

  test('states the hazard, each action with its dates, and how to contact the landlord', () => {
    expect(renderSummary(buildInput([investigation]))).toBe(`Millbeck Homes
Tuesday 12 January 2027
Our reference: 999000120945

Siân Kowalska
14 Alder Road
Millbeck
MB4 2QT

Summary of our investigation at your home

Dear Siân Kowalska,

We were told about a problem in your home on Monday 4 January 2027, and we finished our investigation on Monday 11 January 2027. This letter explains what we found and what happens next.

What we found
We found a significant hazard. This means a risk to health or safety that we need to deal with urgently.

The hazard is damp and mould.

There is mould behind the wardrobe.

What happens next
We will contact you to agree a time before each visit. This is what we will do:

- Remove the mould (Bedroom 2). We aim to start by Wednesday 13 January 2027 and finish by Friday 15 January 2027.
- Fit an extractor fan (Bathroom). We aim to start by Monday 1 February 2027 and finish by Tuesday 2 February 2027.

How to contact us
Please contact Millbeck Homes if you have a question, if the problem gets worse or if anyone’s health changes. You can also ask for this letter in large print.

- Phone: 01632 960100
- Email: repairs@example.org
- In an emergency: 01632 960999

Yours sincerely,
Millbeck Homes`);
  });

  test('does not exist before an investigation', () => {
    expect(buildWrittenSummary(buildInput([]))).toBeNull();
  });

  test.each([
    [
      'any further action, because we did not find a significant or emergency hazard.',
      buildCompletedEvents(),
    ],
    [
      'any further action, because all the work that was needed is finished.',
      [hazardFinding, safetyWork],
    ],
    [
      'any further action. This is why:\n\nConsent was refused.',
      [hazardFinding, buildWaiver('2027-01-12', 'safetyWork:case-1')],
    ],
    [
      'Make your home safe. We aim to start as soon as we can and finish by Monday 18 January 2027.',
      [hazardFinding],
    ],
    [
      'finish by 10:00 on Wednesday 13 January 2027.',
      [buildInvestigation('2027-01-12', {outcome: 'emergencyHazard'})],
    ],
    ['We made your home safe on Tuesday 12 January 2027.', [investigation, safetyWork]],
    ['Investigate further', [buildInvestigation('2027-01-11', {needsFurtherInvestigation: true})]],
    [
      'The hazard is unsafe electrics.',
      [buildInvestigation('2027-01-11', {hazardTypes: ['electrical']})],
    ],
  ])('says %j', (expectedText, events) => {
    expect(renderSummary(buildInput(events))).toContain(expectedText);
  });

  test('dates safety work from the letter under the summary trigger', () => {
    const input = buildInput([hazardFinding], {clockDefaults: {safetyWorkTrigger: 'summary'}});

    expect(renderSummary(input)).toContain('finish by Tuesday 19 January 2027.');
  });

  test('does not give a past date as a target', () => {
    const input = buildInput([investigation], {now: '2027-01-20T12:00:00.000Z'});

    expect(renderSummary(input)).toContain(
      'Remove the mould (Bedroom 2). We aim to start and finish as soon as we can.',
    );
  });
});

describe('listSummaryWarnings', () => {
  test.each([
    [[], {}],
    [
      ['“Remove the mould” needs a target start date and a target finish date.'],
      {targetStartDate: null},
    ],
    [
      ['The target finish date of “Remove the mould” has passed.'],
      {targetFinishDate: '2027-01-11'},
    ],
    [
      ['“Remove the mould” is planned to finish after the safety deadline (Mon 18 Jan).'],
      {targetFinishDate: '2027-01-19'},
    ],
  ])('gives %j for a safety item with %j', (expectedWarnings, overrides) => {
    const input = buildInput([
      buildInvestigation('2027-01-11', {workItems: [{...SAFETY_ITEM, ...overrides}]}),
    ]);

    expect(listSummaryWarnings(input)).toEqual(expectedWarnings);
  });

  test('warns when the organisation has no contact details', () => {
    const organisation = {
      name: 'Millbeck Homes',
      contact: {address: '', phone: '', email: ''},
      dutyPhone: '',
    };

    expect(listSummaryWarnings({...buildInput([investigation]), organisation})).toEqual([
      'The summary must say how to contact the landlord. Ask your administrator to add contact details.',
    ]);
  });
});

test.each([
  [true, 'We think that these steps will lower the risk enough'],
  [false, 'We do not think that any steps you can take will lower the risk enough'],
])('safety advice with isSafeToStay %s says %j', (isSafeToStay, expectedText) => {
  const letter = buildSafetyAdviceLetter(buildInput([investigation]), {
    isSafeToStay,
    additionalAdvice: '',
  });

  expect(renderLetterText(letter)).toContain(expectedText);
});

test('safety advice lists the steps for this home before those for its hazard', () => {
  const letter = buildSafetyAdviceLetter(buildInput([], {hazardTypes: ['electrical']}), {
    isSafeToStay: true,
    additionalAdvice: 'Leave the kitchen circuit off.\n',
  });

  expect(letter.sections[0]?.items).toEqual([
    'Leave the kitchen circuit off.',
    'Do not touch or use damaged sockets, switches or wiring.',
    'Keep children and pets away from the affected area.',
  ]);
});

test('the work completed letter lists the finished work', () => {
  const letter = buildWorkCompletedLetter(
    buildInput([buildInvestigation('2027-01-11', {workItems: [SAFETY_ITEM]}), safetyWork]),
  );

  expect(letter.title).toBe('The work at your home is finished');
  expect(letter.sections[0]?.items).toEqual([
    'Remove the mould (Bedroom 2). Finished on Tuesday 12 January 2027.',
  ]);
});

test('the work completed letter is only an update while work is outstanding', () => {
  expect(buildWorkCompletedLetter(buildInput([investigation, safetyWork])).title).toBe(
    'An update on the work at your home',
  );
});

test('the no further action letter gives the reason', () => {
  const letter = buildNoFurtherActionLetter(buildInput([]), {reason: 'The wall is now dry.'});

  expect(letter.sections[0]).toEqual({
    heading: 'Why we decided this',
    paragraphs: ['The wall is now dry.'],
    items: [],
  });
});
