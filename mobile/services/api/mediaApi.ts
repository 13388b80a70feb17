import { LIMITS, mediaKeysSchema, mediaTypeOf } from '@clinic/core';
import chunk from 'lodash/chunk';

import type { Bytes } from '@/platform/ports';

import {
  BULK_TIMEOUT_MS,
  badReply,
  send,
  sendForJson,
  sendForNothing,
  type Connection,
} from './client';

export const mediaApi = {
  upload: (connection: Connection, key: string, bytes: Bytes) =>
    sendForNothing(connection, {
      method: 'PUT',
      url: `/media/${key}`,
      // axios sends a view's whole buffer, so it gets a copy that holds this file alone.
      data: new Uint8Array(bytes).buffer,
      headers: { 'Content-Type': mediaTypeOf(key) },
      timeout: BULK_TIMEOUT_MS,
    }),

  async download(connection: Connection, key: string): Promise<Bytes> {
    const { data, headers } = await send(connection, {
      url: `/media/${key}`,
      responseType: 'arraybuffer',
      timeout: BULK_TIMEOUT_MS,
    });
    if (headers['content-type'] !== mediaTypeOf(key)) throw badReply();
    return new Uint8Array(data as ArrayBuffer);
  },

  /** Those of the keys that the server does not hold. */
  async missing(connection: Connection, allKeys: string[]): Promise<string[]> {
    const missing: string[] = [];
    for (const keys of chunk(allKeys, LIMITS.mediaKeysPerCheck)) {
      const request = { method: 'POST', url: '/media/missing', data: { keys } };
      missing.push(...(await sendForJson(connection, request, mediaKeysSchema)).keys);
    }
    return missing;
  },
};
