import { S3, S3ServiceException, paginateListObjectsV2 } from '@aws-sdk/client-s3';
import { mediaTypeOf } from '@clinic/core';

import { OperatorError, reasonOf } from '../../errors';
import type { MediaStore } from './mediaStore';

export type S3Settings = {
  endpoint: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  region?: string;
};

const TIMEOUTS = { connectionTimeout: 5000, socketTimeout: 30_000 };
const BUCKET_PROBLEMS: Record<number, string> = {
  403: 'the keys were refused',
  404: 'it does not exist',
};

const statusOf = (error: unknown) =>
  (error instanceof S3ServiceException && error.$metadata.httpStatusCode) || 0;

const onStatus =
  <T>(status: number, fallback: T) =>
  (error: unknown): T => {
    if (statusOf(error) === status) return fallback;
    throw error;
  };

/** Everything is stated, so that the SDK looks for no credentials or settings elsewhere. */
export const s3Client = ({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings) =>
  new S3({
    endpoint,
    region: region ?? 'us-east-1',
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every compatible store knows the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: TIMEOUTS,
  });

export async function openS3Store(settings: S3Settings): Promise<MediaStore> {
  const client = s3Client(settings);
  const Bucket = settings.bucket;
  const objectAt = (clinicId: string, key: string) => ({ Bucket, Key: `${clinicId}/${key}` });

  await client.headBucket({ Bucket }).catch((error: unknown) => {
    client.destroy();
    const reason = BUCKET_PROBLEMS[statusOf(error)] ?? reasonOf(error);
    throw new OperatorError(`Can't use the bucket "${Bucket}" at S3_ENDPOINT: ${reason}.`);
  });

  async function keysOf(clinicId: string, patientId: string) {
    const keys: string[] = [];
    const Prefix = objectAt(clinicId, patientId).Key;
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      keys.push(...Contents.flatMap(({ Key }) => Key?.slice(clinicId.length + 1) ?? []));
    }
    return keys;
  }

  return {
    keysOf,
    writeOnce: (clinicId, key, Body) =>
      client
        .putObject({
          ...objectAt(clinicId, key),
          Body,
          ContentType: mediaTypeOf(key),
          IfNoneMatch: '*',
        })
        .then(() => true, onStatus(412, false)),
    async read(clinicId, key) {
      const object = await client.getObject(objectAt(clinicId, key)).catch(onStatus(404, null));
      return object?.Body ? Buffer.from(await object.Body.transformToByteArray()) : null;
    },
    async erase(clinicId, patientId) {
      for (const key of await keysOf(clinicId, patientId)) {
        await client.deleteObject(objectAt(clinicId, key));
      }
    },
    close: () => client.destroy(),
  };
}
