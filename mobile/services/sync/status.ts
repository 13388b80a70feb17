import { changeIdOf, mediaKeyParts } from '@clinic/core';

import { isProblem, messageOf } from '../errors';
import { isChange, type QueueItem, type QueuedChange } from '../local/queue';
import type { SyncActivity } from './Sync';

export type SyncStatus = {
  kind: 'upToDate' | 'waiting' | 'offline' | 'failing' | 'setAside' | 'needsSignIn';
  text: string;
};

export const setAsideIn = (items: QueueItem[]): QueuedChange[] =>
  items.filter(isChange).filter(({ refusal }) => refusal);

/** A photo and its files count once. */
export const countUnsent = (items: QueueItem[]): number =>
  new Set(
    items.map((item) =>
      isChange(item) ? changeIdOf(item.change) : mediaKeyParts(item.keys[0]).recordId,
    ),
  ).size;

export function syncStatus(
  items: QueueItem[],
  signInRefused: boolean,
  { recordsError, mediaError }: SyncActivity,
): SyncStatus {
  const setAside = setAsideIn(items).length;
  const waiting = countUnsent(items) - setAside;
  const withWaiting = (text: string) => (waiting ? `${waiting} waiting · ${text}` : text);
  const error = recordsError ?? mediaError;

  if (signInRefused)
    return { kind: 'needsSignIn', text: withWaiting('The Owner must sign in again') };
  if (isProblem(error, 'offline'))
    return { kind: 'offline', text: withWaiting(recordsError ? 'Offline' : 'Upload failed') };
  if (error) return { kind: 'failing', text: withWaiting(messageOf(error)) };
  if (setAside)
    return { kind: 'setAside', text: withWaiting(`${setAside} set aside by the server`) };
  return waiting
    ? { kind: 'waiting', text: `${waiting} waiting` }
    : { kind: 'upToDate', text: 'Up to date' };
}
