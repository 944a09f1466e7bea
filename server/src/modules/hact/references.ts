import type {Reference} from './schemas';

const UPRN_ALLOCATOR = 'UPRN';

export function buildUprnReference(uprn: string): Reference {
  return {ID: uprn, AllocatedBy: UPRN_ALLOCATOR};
}

export function isUprnReference({AllocatedBy}: Reference): boolean {
  return AllocatedBy?.toUpperCase() === UPRN_ALLOCATOR;
}

export function buildDewmarkReference(id: string, description: string): Reference {
  return {ID: id, Description: description, AllocatedBy: 'Dewmark'};
}
