import type {ChainEntry} from '@dewmark/domain';
import {type Client, requireSuccess} from './client';

/** Requests a seal again with each new chain head, as a device does, and returns its entry. */
export async function pushUntilSealed(
  client: Client,
  caseId: string,
  item: {entityId: string},
): Promise<ChainEntry> {
  let response = await client.pushItems(caseId, [item]);
  while (response.body.code === 'chain_head_changed') {
    response = await client.pushItems(caseId, [item], {chainHead: response.body.chainHead});
  }
  return requireSuccess(response).case!.chain.find(entry => entry.surveyId === item.entityId)!;
}
