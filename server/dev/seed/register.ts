import type {Property} from '../../src/modules/properties/schemas';

const FIRST_UPRN = 999_000_120_000;
const UPRNS_PER_STREET = 31_400;
const HOUSE_COUNT = 90;
const FLAT_COUNT = 24;
/** About 2 m a house number, since odd and even numbers face each other. */
const LNG_PER_HOUSE = 0.00003;

/** Invented streets at positions in and around Halifax. The first four form one estate. */
const STREETS = [
  {name: 'Alder Road', postcode: 'MB4 2QT', lat: 53.7362, lng: -1.8815},
  {name: 'Weir Court', postcode: 'MB4 2QW', lat: 53.7368, lng: -1.8807, hasFlats: true},
  {name: 'Fuller Street', postcode: 'MB4 2RA', lat: 53.7356, lng: -1.8803},
  {name: 'Tenter Lane', postcode: 'MB4 2RD', lat: 53.7371, lng: -1.8842},
  {name: 'Dyehouse Fold', postcode: 'MB1 5HN', lat: 53.7214, lng: -1.8571},
  {name: 'Carding House', postcode: 'MB1 3LP', lat: 53.7252, lng: -1.8689, hasFlats: true},
  {name: 'Shuttle Row', postcode: 'MB2 7EB', lat: 53.7098, lng: -1.9102},
  {name: 'Curlew Rise', postcode: 'MB6 9JU', lat: 53.7531, lng: -1.8968},
  {name: 'Bobbin Close', postcode: 'MB3 8DG', lat: 53.7267, lng: -1.8133},
  {name: 'Packhorse Way', postcode: 'MB5 0AS', lat: 53.6859, lng: -1.8407},
] as const;

export type StreetName = (typeof STREETS)[number]['name'];

export const STREET_NAMES = STREETS.map(street => street.name);

const PROPERTIES_BY_STREET = new Map(
  STREETS.map((street, streetIndex): [StreetName, Property[]] => {
    const hasFlats = 'hasFlats' in street;
    const properties = Array.from({length: hasFlats ? FLAT_COUNT : HOUSE_COUNT}, (_, index) => ({
      uprn: String(FIRST_UPRN + streetIndex * UPRNS_PER_STREET + index * 73),
      address: `${hasFlats ? `Flat ${index + 1},` : index + 1} ${street.name}, Millbeck, ${street.postcode}`,
      lat: street.lat,
      lng: hasFlats ? street.lng : Number((street.lng + index * LNG_PER_HOUSE).toFixed(5)),
    }));
    return [street.name, properties];
  }),
);

export const PROPERTY_REGISTER = [...PROPERTIES_BY_STREET.values()].flat();

export function getHome(
  doorNumber: number,
  streetName: StreetName,
): {uprn: string; address: string} {
  const property = PROPERTIES_BY_STREET.get(streetName)?.[doorNumber - 1];
  if (!property) {
    throw new Error(`doorNumber ${doorNumber} is not in the register for ${streetName}`);
  }
  return {uprn: property.uprn, address: property.address};
}
