import {formatPosition, isDeepEqual, type Position} from '@dewmark/domain';
import {splitIntoChunks} from '../../splitIntoChunks';
import {selectPropertiesByUprn, upsertProperties} from '../properties/queries';
import type {Property} from '../properties/schemas';
import {ADDRESS_FIELDS, readAddress, requireAddress} from './cells/address';
import {loadGridConverter, POSITION_FIELDS, readPosition} from './cells/position';
import {readUprn, rejectRoundedUprns, UPRN_FIELD} from './cells/uprn';
import type {Importer, ImportPlan, ImportRequest, PlanItem} from './importer';
import type {Table} from './reader/readTable';
import {collectRow, parseRows} from './reader/rows';

const BATCH_SIZE = 2000;
const PROPERTY_FIELDS = {uprn: UPRN_FIELD, ...ADDRESS_FIELDS, ...POSITION_FIELDS};

type PropertyField = keyof typeof PROPERTY_FIELDS;

interface PropertyRow {
  rowNumber: number;
  uprn: string;
  address: string | null;
  position: Position | null;
}

interface PropertyItem extends PlanItem {
  property: Property;
}

/** A later row updates an earlier one with its UPRN, exactly as a later import would. */
function mergeRepeatedRows(rows: PropertyRow[]): PropertyRow[] {
  const rowsByUprn = new Map<string, PropertyRow>();
  for (const row of rows) {
    const earlier = rowsByUprn.get(row.uprn);
    rowsByUprn.set(
      row.uprn,
      earlier
        ? {
            ...row,
            address: row.address ?? earlier.address,
            position: row.position ?? earlier.position,
          }
        : row,
    );
  }
  return [...rowsByUprn.values()];
}

/** An empty cell keeps the stored value, so that a list of addresses does not remove map pins. */
function planProperty(row: PropertyRow, stored: Property | undefined): PropertyItem {
  const {rowNumber, uprn} = row;
  const {lat = null, lng = null} = row.position ?? stored ?? {};
  const property = {uprn, address: requireAddress(row.address, stored), lat, lng};
  if (!stored) {
    return {rowNumber, property, effect: 'new'};
  }
  return {rowNumber, property, effect: isDeepEqual(property, stored) ? 'unchanged' : 'updated'};
}

async function createPlan(
  {context, principal}: ImportRequest,
  table: Table<PropertyField>,
): Promise<ImportPlan<PropertyItem>> {
  const convertGrid = await loadGridConverter();
  const {items: parsedRows, rejectedRows} = rejectRoundedUprns(
    await parseRows(table, row => ({
      rowNumber: row.rowNumber,
      uprn: readUprn(row),
      address: readAddress(row),
      position: readPosition(row, convertGrid),
    })),
  );
  const rows = mergeRepeatedRows(parsedRows);
  const plan: ImportPlan<PropertyItem> = {
    items: [],
    rejectedRows,
    repeatedCount: parsedRows.length - rows.length,
  };
  for (const batch of splitIntoChunks(rows, BATCH_SIZE)) {
    const uprns = batch.map(row => row.uprn);
    const propertiesByUprn = await selectPropertiesByUprn(context.database, principal.orgId, uprns);
    for (const row of batch) {
      collectRow(plan, row.rowNumber, () => planProperty(row, propertiesByUprn.get(row.uprn)));
    }
  }
  return plan;
}

export const propertyImporter: Importer<PropertyField, PropertyItem> = {
  definitions: PROPERTY_FIELDS,
  templateFields: ['uprn', 'address', 'town', 'postcode', 'lat', 'lng', 'easting', 'northing'],
  sampleColumns: {
    Address: ({property}) => property.address,
    UPRN: ({property}) => property.uprn,
    'Map pin': ({property: {lat, lng}}) =>
      lat === null || lng === null ? 'None' : formatPosition({lat, lng}),
  },
  createPlan,
  saveBatchSize: BATCH_SIZE,
  async saveBatch({context, principal}, items) {
    const properties = items.map(item => item.property);
    await upsertProperties(context.database, principal.orgId, properties);
    return [];
  },
};
