import type {Task} from 'graphile-worker';
import type {Context} from '../dependencies';
import {type SignedCopy, signedCopySchema, storeSignedCopy} from '../modules/seals/signedCopies';

/** Payloads are stored unencrypted, so they carry no survey content. */
export type Job = {name: 'storeSignedCopy'; payload: SignedCopy};

export function createTaskList(context: Context): Record<Job['name'], Task> {
  return {
    storeSignedCopy: payload => storeSignedCopy(context, signedCopySchema.parse(payload)),
  };
}
