import path from 'node:path';

import { serverSettings } from './settings';

test('with nothing set, the server is embedded and on loopback', () => {
  expect(serverSettings({ PORT: '', DATABASE_URL: '', S3_BUCKET: '' })).toEqual({
    port: 8080,
    host: '127.0.0.1',
    dataDir: path.resolve('data'),
    logLevel: 'warn',
  });
});

test('shared storage and proxies are read', () => {
  const settings = serverSettings({
    DATABASE_URL: 'postgres://db.example/clinic',
    S3_ENDPOINT: 'https://s3.example',
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
    TRUST_PROXY: 'loopback, 10.0.0.0/8',
  });
  expect(settings).toMatchObject({
    databaseUrl: 'postgres://db.example/clinic',
    s3: {
      endpoint: 'https://s3.example',
      bucket: 'media',
      accessKeyId: 'id',
      secretAccessKey: 'secret',
    },
    trustProxy: ['loopback', '10.0.0.0/8'],
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ PORT: '70000' }, 'PORT must be a number'],
  [{ DATABASE_URL: 'mysql://db.example' }, 'DATABASE_URL must look like'],
  [{ S3_BUCKET: 'media' }, /S3_ENDPOINT.*\nS3_ACCESS_KEY_ID is needed/],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must list'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be one of'],
])('%j is refused by name', (environment, message) => {
  expect(() => serverSettings(environment)).toThrow(message);
});
