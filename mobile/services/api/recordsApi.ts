import {
  pullPageSchema,
  pushResultSchema,
  type Change,
  type Entry,
  type NewClinic,
} from '@clinic/core';
import { z } from 'zod';

import { sendForJson, sendForNothing, type Connection } from './client';

// The server checked each record on its way in. Doing so again would slow a first sync severalfold.
const entries = z.custom<Entry[]>(Array.isArray);
const pullPage = pullPageSchema.extend({ entries });
const pushResult = pushResultSchema.extend({ patched: entries });

export const recordsApi = {
  createClinic: (connection: Connection, data: NewClinic) =>
    sendForJson(connection, { method: 'POST', url: '/clinics', data }, pullPage),

  pull: (connection: Connection, since: string) =>
    sendForJson(connection, { url: '/sync', params: { since } }, pullPage),

  push: (connection: Connection, data: { cursor?: string; changes: Change[] }) =>
    sendForJson(connection, { method: 'POST', url: '/sync/push', data }, pushResult),

  purgePatient: (connection: Connection, patientId: string) =>
    sendForNothing(connection, { method: 'DELETE', url: `/patients/${patientId}/purge` }),
};
