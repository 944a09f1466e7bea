import {LIMITS} from '@dewmark/domain';
import type {FieldDefinition} from '../reader/columns';
import {type Row, RowError} from '../reader/rows';
import {collapseWhitespace} from './text';

export const ADDRESS_FIELDS = {
  address: {
    label: 'Address',
    aliases: [
      'Address line',
      'Addr',
      'Addr line',
      'Full address',
      'Property address',
      'Postal address',
      'Street address',
      'Single line address',
    ],
    isRepeatable: true,
  },
  flat: {
    label: 'Flat',
    aliases: ['Flat number', 'Flat no', 'Sub building name', 'Sub building', 'SAON'],
  },
  building: {
    label: 'Building name',
    aliases: ['Property name', 'House name', 'Block name', 'Building'],
  },
  houseNumber: {
    label: 'House number',
    aliases: ['House no', 'Building number', 'Door number', 'Street number', 'PAON'],
  },
  street: {label: 'Street', aliases: ['Street name', 'Thoroughfare', 'Road', 'Road name']},
  locality: {label: 'Locality', aliases: ['Dependent locality', 'Village']},
  town: {label: 'Town', aliases: ['Post town', 'Town name', 'Town/city', 'Town or city', 'City']},
  county: {label: 'County', aliases: []},
  postcode: {label: 'Postcode', aliases: ['Postal code', 'Property postcode', 'Postcode locator']},
} satisfies Record<string, FieldDefinition>;

type AddressRow = Row<keyof typeof ADDRESS_FIELDS>;

const BARE_NUMBER_PATTERN = /^\d+[a-z]?$/i;

function readFlat(row: AddressRow): string {
  const flat = row.getValue('flat');
  return BARE_NUMBER_PATTERN.test(flat) ? `Flat ${flat}` : flat;
}

/** The house number goes before the street, or without one, before the first address line. */
function readStreetLines(row: AddressRow): string[] {
  const houseNumber = row.getValue('houseNumber');
  const prependNumber = (line: string) =>
    line.split(/[\s,]/).includes(houseNumber) ? line : `${houseNumber} ${line}`;
  const street = row.getValue('street');
  const [firstLine = '', ...otherLines] = row.getValues('address');
  return street
    ? [firstLine, ...otherLines, prependNumber(street)]
    : [prependNumber(firstLine), ...otherLines];
}

/** Files often have a whole address in one column, and its town or postcode again in another. */
function joinDistinctParts(lines: string[]): string {
  const parts = lines
    .join(',')
    .split(/[,\r\n]/)
    .map(collapseWhitespace)
    .filter(Boolean);
  const partsByKey = new Map<string, string>();
  for (const part of parts) {
    const key = part.toLowerCase().replaceAll(' ', '');
    partsByKey.set(key, partsByKey.get(key) ?? part);
  }
  return [...partsByKey.values()].join(', ');
}

/** Joins the address columns in postal order. Returns null if none of them identifies a building. */
export function readAddress(row: AddressRow): string | null {
  const premises = joinDistinctParts([
    readFlat(row),
    row.getValue('building'),
    ...readStreetLines(row),
  ]);
  if (premises === '') {
    return null;
  }
  const postcode = row.getValue('postcode').toUpperCase();
  const isComplete = postcode !== '' && premises.toUpperCase().endsWith(postcode);
  const area = [row.getValue('locality'), row.getValue('town'), row.getValue('county'), postcode];
  const address = isComplete ? premises : joinDistinctParts([premises, ...area]);
  if (address.length > LIMITS.addressLength) {
    throw new RowError(
      `The address is longer than the limit of ${LIMITS.addressLength} characters.`,
    );
  }
  return address;
}

/** Falls back on the register's address for a row that has none. */
export function requireAddress(
  address: string | null,
  stored: {address: string} | undefined,
): string {
  const knownAddress = address ?? stored?.address;
  if (knownAddress === undefined) {
    throw new RowError(
      'Address is empty, and this UPRN is not in the property register. Enter the address.',
    );
  }
  return knownAddress;
}
