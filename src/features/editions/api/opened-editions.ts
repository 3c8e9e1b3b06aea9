import { catchNotFound } from '@/shared/api';
import type { Account } from '@/shared/session';
import { readJson, writeJson } from '@/shared/storage';

/** The ids of opened Editions that the server has not acknowledged. */
const STORAGE_KEY = 'editions/opened';

const readOpenedIds = ({ storage }: Account) => readJson<string[]>(storage, STORAGE_KEY) ?? [];

export function queueOpenedEdition(account: Account, editionId: string): void {
  writeJson(account.storage, STORAGE_KEY, [...new Set([...readOpenedIds(account), editionId])]);
}

/** Rejects at the first failed request, and keeps the remaining ids queued. */
export async function sendOpenedEditions(account: Account): Promise<void> {
  for (const id of readOpenedIds(account)) {
    await catchNotFound(account.api.put('/editions/{id}/opened', { path: { id } }));
    const remainingIds = readOpenedIds(account).filter((openedId) => openedId !== id);
    writeJson(account.storage, STORAGE_KEY, remainingIds);
  }
}
