import type {Context} from '../../dependencies';
import type {BinaryContent} from '../../http/defineRoute';
import {diffLabelledValues, runAdminChange} from '../adminLog/service';
import type {Principal, UserPrincipal} from '../auth/principal';
import {loadVerifiedSeal} from '../documents/service';
import {updateOrganisation} from '../organisations/queries';
import {formatInterchange} from './formatInterchange';
import {selectEdiParties} from './queries';
import type {EdiParties} from './schemas';

export const EDIFACT_CONTENT_TYPE = 'application/edifact';

export async function exportSurveyEdi(
  context: Context,
  principal: Principal,
  surveyId: string,
): Promise<BinaryContent> {
  const {source, seal, visitedAt} = await loadVerifiedSeal(context, principal, surveyId);
  const interchange = formatInterchange({
    seal,
    visitedAt,
    organisationName: source.organisation.name,
    externalRef: source.caseCopy.externalRef,
    parties: await selectEdiParties(context.database, principal.orgId),
  });
  return {
    contentType: `${EDIFACT_CONTENT_TYPE}; charset=iso-8859-1`,
    fileName: `survey-${seal.uprn}-${seal.chainIndex}-v${seal.version}.edi`,
    bytes: Buffer.from(interchange, 'latin1'),
  };
}

function describeParties({sender, recipient}: EdiParties): Record<string, string> {
  return {
    Sender: `${sender.id} (${sender.qualifier})`,
    Recipient: `${recipient.id} (${recipient.qualifier})`,
  };
}

export function updateEdiParties(
  context: Context,
  principal: UserPrincipal,
  ediParties: EdiParties,
): Promise<void> {
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const storedParties = await selectEdiParties(database, principal.orgId);
    const changes = diffLabelledValues(describeParties(storedParties), describeParties(ediParties));
    if (changes.length > 0) {
      await updateOrganisation(database, principal.orgId, {ediParties});
      await addLogEntry('Changed the EDI parties', changes);
    }
  });
}
