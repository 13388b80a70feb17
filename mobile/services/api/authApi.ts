import { grantSchema, signedInSchema, type Credentials } from '@clinic/core';

import { sendForJson, sendForNothing, type Connection } from './client';

const post = (action: string, data: object) => ({
  method: 'POST',
  url: `/auth/owner/${action}`,
  data,
});

export const authApi = {
  signUp: (connection: Connection, credentials: Credentials) =>
    sendForJson(connection, post('sign-up', credentials), signedInSchema),

  signIn: (connection: Connection, credentials: Credentials) =>
    sendForJson(connection, post('sign-in', credentials), signedInSchema),

  reauthenticate: (connection: Connection, password: string) =>
    sendForJson(connection, post('reauth', { password }), grantSchema),

  changePassword: (connection: Connection, newPassword: string) =>
    sendForNothing(connection, post('password', { newPassword })),

  signOut: (connection: Connection) => sendForNothing(connection, post('sign-out', {})),
};
