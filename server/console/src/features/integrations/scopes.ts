import type {Schemas} from '@/api';

export const SCOPE_TEXTS: Record<Schemas['ApiScope'], {label: string; description: string}> = {
  'cases:read': {
    label: 'Read cases',
    description: 'Everything in a case: tenant details, deadlines, letters and evidence',
  },
  'cases:write': {
    label: 'Change cases',
    description: 'Create and edit cases, and record events as a compliance lead can',
  },
  'surveys:read': {
    label: 'Read sealed surveys',
    description: 'Findings, photos and reports, with their HACT and EDI exports',
  },
  'properties:read': {label: 'Read properties', description: 'Search the property register'},
};
