import { createAction } from '@reduxjs/toolkit';
import { ANSWER_SORTS } from '@upwell/contract';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '../../services/storage/storage';
import { questionDraftSchema } from '../drafts/questionDraftsSlice';
import { textDraftSchema } from '../drafts/textDraftsSlice';
import { pendingActionSchema } from '../queue/pendingAction';
import { getMemberPrefix, listKeys } from './storageKeys';
import { readJson } from './storedJson';

/**
 * The slices that the server cannot restore. Each of their entries has a storage key of its own,
 * so that a corrupt entry, or a write by another tab, affects no other.
 */
export const RECORD_SLICES = ['queue', 'textDrafts', 'questionDrafts', 'preferences'] as const;
type RecordSlice = (typeof RECORD_SLICES)[number];

const RECORD_SCHEMAS: Record<RecordSlice, z.ZodMiniType> = {
  queue: pendingActionSchema,
  textDrafts: textDraftSchema,
  questionDrafts: questionDraftSchema,
  preferences: z.enum(ANSWER_SORTS),
};

interface RecordAddress {
  slice: RecordSlice;
  id: string;
}

export interface StoredRecord extends RecordAddress {
  /** `undefined` when the storage holds no valid entry. */
  value: unknown;
}

export const recordsLoaded = createAction<StoredRecord[]>('persistence/recordsLoaded');

export function getRecordKey(memberId: string, { slice, id }: RecordAddress): string {
  return `${getMemberPrefix(memberId)}${slice}/${id}`;
}

export function parseRecordKey(memberId: string, key: string): RecordAddress | undefined {
  for (const slice of RECORD_SLICES) {
    const prefix = getRecordKey(memberId, { slice, id: '' });
    if (key.startsWith(prefix)) return { slice, id: key.slice(prefix.length) };
  }
  return undefined;
}

/** Reads the records under `keys`, or all of the member's records. */
export async function readRecords(
  storage: KeyValueStorage,
  memberId: string,
  keys?: string[],
): Promise<StoredRecord[]> {
  const recordKeys = keys ?? (await listKeys(storage, getMemberPrefix(memberId)));
  const addresses = recordKeys.flatMap(key => parseRecordKey(memberId, key) ?? []);
  return Promise.all(
    addresses.map(async address => ({
      ...address,
      value: await readJson(
        storage,
        getRecordKey(memberId, address),
        RECORD_SCHEMAS[address.slice],
      ),
    })),
  );
}
