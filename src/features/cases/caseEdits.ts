import {getKeys, isDeepEqual, parseUprn, type CaseRecord} from '@dewmark/domain';
import type {CaseService} from '../../services/session';

function getChangedFields(initial: CaseRecord, edited: CaseRecord): Partial<CaseRecord> {
  const changedKeys = getKeys(edited).filter(key => !isDeepEqual(edited[key], initial[key]));
  return Object.fromEntries(changedKeys.map(key => [key, edited[key]]));
}

/** A pin from the register belongs to the UPRN, so it must not outlive a corrected one. */
async function getPinChanges(
  cases: CaseService,
  initial: CaseRecord,
  edited: CaseRecord,
): Promise<Partial<CaseRecord>> {
  const parsedUprn = parseUprn(edited.uprn);
  const hasOwnPin = initial.pinSource === 'onSite' || initial.pinSource === 'api';
  if (!parsedUprn.isValid || parsedUprn.uprn === initial.uprn || hasOwnPin) {
    return {};
  }
  const {lat = null, lng = null} = (await cases.getProperty(parsedUprn.uprn)) ?? {};
  return {lat, lng, pinSource: lat === null ? null : 'register'};
}

/** Writes only the changed fields, so a change pulled while the form was open is not reverted. */
export async function saveCaseEdits(
  cases: CaseService,
  initial: CaseRecord,
  edited: CaseRecord,
): Promise<void> {
  const pinChanges = await getPinChanges(cases, initial, edited);
  await cases.editCase(initial.id, stored => ({
    ...stored,
    ...getChangedFields(initial, edited),
    ...pinChanges,
  }));
}
