import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { http } from '@/services/api/client';

export const deliver: AxiosAdapter = axios.getAdapter('http');

/** Stands between the app and the server until the returned function is called. */
export function interceptRequests(
  handle: (request: InternalAxiosRequestConfig) => Promise<AxiosResponse>,
) {
  http.defaults.adapter = handle;
  return () => void (http.defaults.adapter = deliver);
}

export const answer = (
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse => ({
  config,
  status,
  data,
  statusText: '',
  headers: {},
});
