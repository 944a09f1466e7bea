import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/server';
import {createImportClient} from './importClient';

const server = await startTestServer();
const {previewFile} = await createImportClient(server, 'cases');

type Cells = Record<string, string>;

function buildRow(cells: Cells = {}): Cells {
  return {
    Reference: 'DM-1',
    UPRN: '1',
    Address: '1 Mill Lane',
    Reported: '01/12/2026 14:00',
    ...cells,
  };
}

test.each<[string, Cells]>([
  ['Reference is empty', {Reference: ''}],
  ['this UPRN is not in the property register', {Address: ''}],
  ['Only open cases are imported', {Status: 'Closed'}],
  ['Date reported is empty', {Reported: ''}],
  ['Date reported is “last week”. Enter a date such as', {Reported: 'last week'}],
  ['Date reported: This is in the future', {Reported: '13/01/2027'}],
  ['Enter a time such as 14:30', {'Time reported': 'morning'}],
  ['Hazards is “Damp, gremlins”. Choose from: Damp, Mould', {Hazards: 'Damp, gremlins'}],
  ['Choose from: Yes, No', {Emergency: 'maybe'}],
  ['No active user has that name or username', {Assignee: 'Pat Nobody'}],
  ['4,000', {Description: 'x'.repeat(4001)}],
  ['Outcome is empty', {Investigated: '08/12/2026'}],
  ['Investigation date is empty, but there is an outcome', {Outcome: 'No hazard'}],
  [
    'Investigation date: This is before the report',
    {Investigated: '30/11/2026', Outcome: 'No hazard'},
  ],
  ['Summary sent date: Record the investigation first', {'Summary sent': '08/12/2026'}],
  [
    'is the day of the deadline. Add the time',
    {Emergency: 'Yes', 'Emergency action date': '02/12/2026'},
  ],
])('rejects a row with the reason: %s', async (expectedReason, cells) => {
  const {dryRun} = await previewFile([buildRow(cells)]);

  expect(dryRun?.rejectedRows[0]?.reason).toContain(expectedReason);
});

test('rejects the second row with a reference', async () => {
  const {dryRun} = await previewFile([buildRow(), buildRow({UPRN: '2'})]);

  expect(dryRun?.rejectedRows).toEqual([
    {rowNumber: 3, reason: 'Reference is “DM-1”. Row 2 has the same reference.'},
  ]);
});

test('rejects an assignee whose name two users share', async () => {
  const client = await createImportClient(server, 'cases');
  await client.admin.patch(`/users/${client.secondSurveyor.id}`, {displayName: 'Sam Patel'});

  const {rejectedRows} = await client.importFile([buildRow({Assignee: 'Sam Patel'})]);

  expect(rejectedRows[0]?.reason).toContain('More than one user has that name');
});

describe('a file with a US date', () => {
  const rows = ['12/01/2026', '12/14/2026', '12/12/2026', '21/12/2026'].map(date =>
    buildRow({Reference: date, Reported: date}),
  );

  test('has the rows that depend on the date order rejected', async () => {
    const {dryRun} = await previewFile(rows);

    expect(dryRun?.rejectedRows).toMatchObject([{rowNumber: 2}, {rowNumber: 3}]);
    expect(dryRun?.rejectedRows[0]?.reason).toContain('Row 3 has a US date');
  });

  test.each([
    ['monthFirst', '1 Dec 2026, 00:00'],
    ['dayFirst', '12 Jan 2026, 00:00'],
  ])('is read with dateOrder=%s', async (dateOrder, expectedDate) => {
    const {dryRun} = await previewFile(rows, {dateOrder});

    expect(dryRun?.sampleRows[0]?.values).toContain(expectedDate);
  });
});
