export type AuthPolicy = {
  scrypt: { N: number; r: number; p: number };
  /** From one address. */
  signUpsPerHour: number;
};

export const RELEASE_POLICY: AuthPolicy = {
  scrypt: { N: 2 ** 15, r: 8, p: 3 },
  signUpsPerHour: 60,
};
