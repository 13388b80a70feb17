import { z } from 'zod';

/** Gives one spelling for each server, since a clinic's local data is tied to its address. */
export const serverAddressField = (allowsPlainHttp: boolean) =>
  z
    .string()
    .trim()
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .pipe(
      z.url({
        protocol: /^https?$/i,
        error: 'Enter the server’s address, like photos.example.com.',
      }),
    )
    .transform((address) => new URL(address))
    .refine(
      ({ protocol }) => allowsPlainHttp || protocol === 'https:',
      'The address must start with https://.',
    )
    .transform(({ origin, pathname }) => `${origin.toLowerCase()}${pathname.replace(/\/+$/, '')}`);
