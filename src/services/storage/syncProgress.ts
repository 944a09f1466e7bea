import type {Sql} from './database';
import {getSetting, saveSetting} from './settings';
import type {PullResult} from '../api/types';

const SETTING_KEY = 'syncProgress';

export interface SyncProgress {
  caseCursor: string | null;
  propertyCursor: string | null;
  epoch: PullResult['epoch'] | null;
  /** False until the last page of the first pull is stored. */
  hasCompletedPull: boolean;
  /** Device time minus server time. */
  clockOffsetMs: number | null;
  lastSuccessAt: string | null;
}

const INITIAL_PROGRESS: SyncProgress = {
  caseCursor: null,
  propertyCursor: null,
  epoch: null,
  hasCompletedPull: false,
  clockOffsetMs: null,
  lastSuccessAt: null,
};

export async function getSyncProgress(sql: Sql): Promise<SyncProgress> {
  return (await getSetting<SyncProgress>(sql, SETTING_KEY)) ?? INITIAL_PROGRESS;
}

export async function updateSyncProgress(sql: Sql, fields: Partial<SyncProgress>): Promise<void> {
  await saveSetting(sql, SETTING_KEY, {...(await getSyncProgress(sql)), ...fields});
}
