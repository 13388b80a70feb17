import { GRANT_HEADER, SECOND_MS, errorSchema } from '@clinic/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { Problem } from '../errors';

const TIMEOUT_MS = 20 * SECOND_MS;

/** For megabytes over poor Wi-Fi. */
export const BULK_TIMEOUT_MS = 120 * SECOND_MS;

export type Connection = {
  serverUrl: string;
  token?: string | null;
  grant?: string | null;
  timeoutMs?: number;
};

export const http = axios.create({ validateStatus: () => true });

export const badReply = () =>
  new Problem('bad_reply', 'That answer did not come from the clinic’s server. Check the Wi-Fi.');

function problemFrom({ data, status, headers, config }: AxiosResponse<unknown>): Problem {
  const jsonAsBytes =
    config.responseType === 'arraybuffer' && /json/.test(String(headers['content-type']));
  const body = errorSchema.safeParse(
    jsonAsBytes ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data,
  );
  return body.success
    ? new Problem(body.data.code, body.data.message)
    : new Problem('unavailable', `The server is not available (HTTP ${status}).`);
}

export async function send(
  { serverUrl, token, grant, timeoutMs = TIMEOUT_MS }: Connection,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  const headers = {
    ...request.headers,
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(grant && { [GRANT_HEADER]: grant }),
  };
  const response = await http
    .request<unknown>({ timeout: timeoutMs, ...request, baseURL: serverUrl, headers })
    .catch(() => {
      // The axios error holds the token and the body, so it goes no further.
      throw new Problem('offline', 'A connection is needed. The server can’t be reached.');
    });
  if (response.status >= 300) throw problemFrom(response);
  return response;
}

// A Wi-Fi sign-in page answers 200 to anything, so success is judged by the reply's shape.

export async function sendForJson<T>(
  connection: Connection,
  request: AxiosRequestConfig,
  reply: z.ZodType<T>,
): Promise<T> {
  const body = reply.safeParse((await send(connection, request)).data);
  if (!body.success) throw badReply();
  return body.data;
}

export async function sendForNothing(connection: Connection, request: AxiosRequestConfig) {
  if ((await send(connection, request)).status !== 204) throw badReply();
}
