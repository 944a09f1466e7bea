import {parseUprn} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import {createFieldError} from '../../http/errors';
import type {NewCase} from '../cases/schemas';
import {findProperty} from '../properties/queries';
import {selectHactCodes} from './queries';
import {isUprnReference} from './references';
import type {AddressParts, RaiseRepair, RaiseRepairQuery, Reference} from './schemas';

function rejectSite(message: string): never {
  throw createFieldError('validation_failed', 'SitePropertyUnit', message);
}

function parseUprnReference({ID}: Reference): string {
  const result = parseUprn(ID);
  return result.isValid ? result.uprn : rejectSite(result.message);
}

function joinParts(parts: (string | undefined)[], separator: string): string {
  return [...new Set(parts)].filter(Boolean).join(separator);
}

/** Returns an empty string for a town or postcode alone, which does not identify a home. */
function formatAddress(parts: AddressParts): string {
  const street = joinParts([parts.BuildingNumber, parts.StreetName], ' ');
  const lines = parts.AddressLine?.length
    ? parts.AddressLine
    : [parts.Room, parts.Floor, parts.BuildingName, parts.ComplexName, street];
  return lines.some(Boolean) ? joinParts([...lines, parts.CityName, parts.PostalCode], ', ') : '';
}

/** Returns the message's one UPRN, and the address beside it, which may be empty. */
function extractProperty({SitePropertyUnit}: RaiseRepair): {uprn: string; address: string} {
  const [property, ...otherProperties] = SitePropertyUnit.flatMap(site =>
    (site.Reference ?? []).filter(isUprnReference).map(reference => ({
      uprn: parseUprnReference(reference),
      address: formatAddress(site.Address ?? {}),
    })),
  );
  if (!property) {
    rejectSite('Expected a Reference whose AllocatedBy is "UPRN"');
  }
  if (otherProperties.some(({uprn}) => uprn !== property.uprn)) {
    rejectSite('Expected one UPRN, that of the home, but received several');
  }
  return property;
}

async function getRegisteredAddress(
  context: Context,
  orgId: string,
  uprn: string,
): Promise<string> {
  const property = await findProperty(context.database, orgId, uprn);
  return (
    property?.address ??
    rejectSite(`Expected an Address, because UPRN ${uprn} is not in the property register`)
  );
}

export async function convertToNewCase(
  context: Context,
  orgId: string,
  message: RaiseRepair,
  {externalRef, hazardTypes}: RaiseRepairQuery,
): Promise<NewCase> {
  const {uprn, address} = extractProperty(message);
  const codes = await selectHactCodes(context.database, orgId);
  return {
    uprn,
    address: address || (await getRegisteredAddress(context, orgId, uprn)),
    hazardTypes,
    reportedAt: message.DateReported ?? context.getCurrentTime(),
    reportedProblem: joinParts([message.LocationOfRepair, message.DescriptionOfWork], ': '),
    emergency: message.Priority.PriorityCode === codes.emergency.priorityCode,
    externalRef: externalRef ?? (message.WorkElement?.[0]?.Reference?.ID || null),
  };
}
