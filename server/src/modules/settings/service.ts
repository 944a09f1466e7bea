import {type ClockDefaults, formatCount, SAFETY_WORK_TRIGGER_LABELS} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import {diffLabelledValues, runAdminChange} from '../adminLog/service';
import type {UserPrincipal} from '../auth/principal';
import {
  selectClockSettings,
  selectOrganisation,
  updateOrganisation,
} from '../organisations/queries';
import type {ClockDefaultsUpdate, Details} from './schemas';
import {CLOCK_PERIODS, findClockWarnings, requireConfirmation} from './statutoryChecks';

function describeDetails({name, contact, dutyPhone}: Details): Record<string, string> {
  return {
    Name: name,
    'Postal address': contact.address,
    Phone: contact.phone,
    Email: contact.email,
    'Duty phone': dutyPhone,
  };
}

function describeClockDefaults(clockDefaults: ClockDefaults): Record<string, string> {
  return {
    ...Object.fromEntries(
      CLOCK_PERIODS.map(({field, label, unit}) => [label, formatCount(clockDefaults[field], unit)]),
    ),
    'Safety work counts from': SAFETY_WORK_TRIGGER_LABELS[clockDefaults.safetyWorkTrigger],
  };
}

export function updateDetails(
  context: Context,
  principal: UserPrincipal,
  details: Details,
): Promise<void> {
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const before = await selectOrganisation(database, principal.orgId);
    const changes = diffLabelledValues(describeDetails(before), describeDetails(details));
    if (changes.length > 0) {
      await updateOrganisation(database, principal.orgId, details);
      await addLogEntry('Changed the organisation’s details', changes);
    }
  });
}

export function updateClockDefaults(
  context: Context,
  principal: UserPrincipal,
  {isConfirmed, ...after}: ClockDefaultsUpdate,
): Promise<void> {
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const {clockDefaults: before} = await selectClockSettings(database, principal.orgId);
    const confirmations = requireConfirmation(findClockWarnings(before, after), isConfirmed);
    const changes = diffLabelledValues(describeClockDefaults(before), describeClockDefaults(after));
    if (changes.length > 0) {
      await updateOrganisation(database, principal.orgId, {clockDefaults: after});
      await addLogEntry('Changed the clock defaults', [...changes, ...confirmations]);
    }
  });
}
