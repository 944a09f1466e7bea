import {describe, expect, test} from 'vitest';
import {startTestServer} from '../support/server';
import {createImportClient} from './importClient';

const server = await startTestServer();
const {previewFile} = await createImportClient(server, 'properties');

type Cells = Record<string, string>;

async function previewRow(cells: Cells) {
  const {dryRun} = await previewFile([{UPRN: '77089085', Address: '1 Mill Lane', ...cells}]);
  const [address, uprn, position] = dryRun?.sampleRows[0]?.values ?? [];
  return {address, uprn, position, reason: dryRun?.rejectedRows[0]?.reason};
}

describe('UPRN', () => {
  test.each([
    '010012809147',
    '10012809147.0',
    '10,012,809,147',
    '100 1280 9147',
    '="010012809147"',
    "'10012809147",
    '1.0012809147E+10',
    '１００１２８０９１４７',
  ])('reads %s as 10012809147', async text => {
    expect((await previewRow({UPRN: text})).uprn).toBe('10012809147');
  });

  test.each([
    ['', 'UPRN is empty'],
    ['A00340', 'UPRN is “A00340”. A UPRN has digits only'],
    ['1234567890123', 'at most 12 digits'],
    ['1.00011E+11', 'scientific notation and lost digits'],
    ['100011000000', 'A spreadsheet appears to have rounded it'],
  ])('rejects %j', async (text, expectedReason) => {
    expect((await previewRow({UPRN: text})).reason).toContain(expectedReason);
  });

  test('accepts a round number that has a neighbour in the file', async () => {
    const {dryRun} = await previewFile(
      'UPRN,Address\n100011000000,1 Mill Lane\n100011000001,3 Mill Lane',
    );

    expect(dryRun?.newCount).toBe(2);
  });
});

describe('address', () => {
  test.each<[Cells, string]>([
    [{Postcode: 'hx1 2ab', Town: 'Halifax'}, '1 Mill Lane, Halifax, HX1 2AB'],
    [{Address: '', 'Address 2': 'Elland', 'Address 1': '3 Café Row'}, '3 Café Row, Elland'],
    [
      {
        Address: '',
        Street: 'Mill Lane',
        'House No.': '7',
        Flat: '2',
        'Building name': 'Weir Court',
      },
      'Flat 2, Weir Court, 7 Mill Lane',
    ],
    [{Address: 'Mill Lane', 'House number': '7a'}, '7a Mill Lane'],
    [
      {Address: '1 Halifax Road, Halifax', Town: 'HALIFAX', County: 'NULL'},
      '1 Halifax Road, Halifax',
    ],
    [
      {Address: '1 Mill Lane Halifax HX1 2AB', Town: 'Halifax', Postcode: 'HX1 2AB'},
      '1 Mill Lane Halifax HX1 2AB',
    ],
    [{Address: 'Tŷ Glyndŵr\r\n \nMill\u00a0 Lane\u0000'}, 'Tŷ Glyndŵr, Mill Lane'],
  ])('joins %j', async (cells, expectedAddress) => {
    expect((await previewRow(cells)).address).toBe(expectedAddress);
  });

  test.each([
    ['only a postcode', '', 'Address is empty'],
    ['too many characters', 'x'.repeat(300), 'limit of 300 characters'],
  ])('rejects %s', async (_description, address, expectedReason) => {
    expect((await previewRow({Address: address, Postcode: 'HX1 2AB'})).reason).toContain(
      expectedReason,
    );
  });
});

describe('position', () => {
  test.each<[Cells, string]>([
    [{Easting: '382609', Northing: '396792'}, '53.46758, -2.26344'],
    [{Easting: '382,609', Northing: '396,792.0'}, '53.46758, -2.26344'],
    [{Latitude: '5.37E+01', Longitude: '−1.8'}, '53.70000, -1.80000'],
    [{Latitude: '53.7', Longitude: '(1.8)'}, '53.70000, -1.80000'],
    [{Latitude: '53.7', Longitude: '1.8-'}, '53.70000, -1.80000'],
    [{Latitude: '0', Longitude: '0'}, 'None'],
    [{Latitude: '#N/A', Longitude: '#N/A'}, 'None'],
  ])('reads %j', async (cells, expectedPosition) => {
    expect((await previewRow(cells)).position).toBe(expectedPosition);
  });

  test.each<[Cells, string]>([
    [
      {Latitude: '-1.8', Longitude: '53.7'},
      'Latitude -1.8 and Longitude 53.7 appear to be swapped',
    ],
    [{Latitude: '40.7', Longitude: '-74'}, 'outside the UK'],
    [{X: '0.12', Y: '51.5'}, 'Easting 0.12 and Northing 51.5 are outside the UK'],
    [{Latitude: '53.7', Longitude: ''}, 'Longitude is empty'],
    [{Latitude: 'about 53', Longitude: '-1.8'}, 'Latitude is “about 53”. Enter a number'],
  ])('rejects %j', async (cells, expectedReason) => {
    expect((await previewRow(cells)).reason).toContain(expectedReason);
  });
});
