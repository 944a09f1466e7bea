import {formatCount} from '@dewmark/domain';

/** What differs between the two import pages. */
export interface ImportKind {
  collection: 'properties' | 'cases';
  singularName: string;
  listTitle: string;
  title: string;
  subtitle: string;
  columnGuide: {name: string; isRequired?: boolean; description: string}[];
  /** Says what happens to a record that is already in Dewmark. */
  repeatNote: string;
  successNote: string;
}

export const PROPERTY_IMPORT: ImportKind = {
  collection: 'properties',
  singularName: 'property',
  listTitle: 'Properties',
  title: 'Import properties',
  subtitle: 'Add or update your homes from a spreadsheet',
  columnGuide: [
    {
      name: 'UPRN',
      isRequired: true,
      description:
        'Up to 12 digits. Excel shortens long numbers in a CSV file, so .xlsx is safest.',
    },
    {
      name: 'Address',
      isRequired: true,
      description: 'In one column, or in several such as house number, street, town and postcode.',
    },
    {
      name: 'Position',
      description:
        'Latitude and longitude, or easting and northing. It sets the map pin that photos are verified against.',
    },
  ],
  repeatNote: 'A UPRN that is already in your register is updated, never duplicated.',
  successNote: 'Surveyors get them the next time that their devices sync.',
};

export const CASE_IMPORT: ImportKind = {
  collection: 'cases',
  singularName: 'case',
  listTitle: 'Cases',
  title: 'Import open cases',
  subtitle: 'Move your current cases and their deadlines out of a spreadsheet',
  columnGuide: [
    {name: 'Reference', isRequired: true, description: 'Your own number for the case.'},
    {
      name: 'UPRN',
      isRequired: true,
      description: 'Add the address too, unless the home is in your property register.',
    },
    {
      name: 'Date reported',
      isRequired: true,
      description: 'Deadlines count from it. Include the time for an emergency.',
    },
    {
      name: 'What is already done',
      description:
        'The dates of emergency action, the investigation and its outcome, the summary and safety work.',
    },
    {
      name: 'Other details',
      description:
        'Hazards, emergency, who it is assigned to, the reported problem and the tenant.',
    },
  ],
  repeatNote: 'A case that is already here keeps its details, and gains any milestones done since.',
  successNote:
    'Their deadlines are running, and assigned cases reach surveyors at their next sync.',
};

export function formatRecordCount({singularName, collection}: ImportKind, count: number): string {
  return formatCount(count, singularName, collection);
}
