import {computeDistanceM} from '@dewmark/domain';
import {parse} from 'csv-parse/sync';
import {describe, expect, test} from 'vitest';
import {createImportClient} from '../imports/importClient';
import {startTestServer} from '../support/server';
import {readReferenceFile} from './referenceFiles';

const server = await startTestServer();

async function importProperties(content: Buffer | Record<string, string>[]) {
  const {importFile, listProperties} = await createImportClient(server, 'properties');
  return {result: await importFile(content), properties: await listProperties()};
}

describe('Cheltenham Borough Council’s asset list', async () => {
  const {result, properties} = await importProperties(
    await readReferenceFile('imports/cheltenham_assets_2021.csv'),
  );

  test('gives 181 properties', () => {
    expect(result).toEqual({importedCount: 181, rejectedRows: []});
    expect(properties).toHaveLength(181);
  });

  test('has 010012809147 stored as 10012809147', () => {
    expect(properties.map(property => property.uprn)).toContain('10012809147');
  });
});

describe('Arts Council England’s library list', async () => {
  const {result} = await importProperties(
    await readReferenceFile('imports/england_libraries_2023.csv'),
  );
  const findRows = (text: string) => result.rejectedRows.filter(row => row.reason.includes(text));

  test('has only its 70 bad UPRNs rejected', () => {
    expect([result.importedCount, result.rejectedRows.length]).toEqual([128, 70]);
  });

  test('has its 68 empty UPRNs named', () => {
    expect(findRows('UPRN is empty')).toHaveLength(68);
  });

  test.each([
    [34, '“A00340”. A UPRN has digits only'],
    [79, '“1.00011E+11”. A spreadsheet has turned this UPRN into scientific notation'],
  ])('has row %i rejected: %s', (rowNumber, expectedReason) => {
    expect(findRows(expectedReason)).toMatchObject([{rowNumber}]);
  });
});

test('Trafford’s grid references convert to within 5 m of their published positions', async () => {
  const rows = parse<Record<'uprn' | 'easting' | 'northing' | 'latitude' | 'longitude', string>>(
    await readReferenceFile('imports/trafford_open_uprn.csv'),
    {columns: true},
  );

  const {properties} = await importProperties(
    rows.map(({uprn, easting, northing}) => ({uprn, easting, northing, address: 'Trafford'})),
  );

  const errorsM = rows.map(({uprn, latitude, longitude}) => {
    const {lat, lng} = properties.find(property => property.uprn === uprn)!;
    return computeDistanceM(
      {lat: lat!, lng: lng!},
      {lat: Number(latitude), lng: Number(longitude)},
    );
  });
  expect(errorsM).toHaveLength(200);
  expect(Math.max(...errorsM)).toBeLessThan(5);
});
