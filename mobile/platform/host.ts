export type HostProblem = 'needsHttps' | 'openElsewhere';

export type Host = {
  defaultServerUrl: string;
  serverIsChoosable: boolean;
  allowsPlainHttp: boolean;
  sentryDsn: () => Promise<string | undefined>;
  /** Resolves once this copy of the app may use the stored data, and says why while it may not. */
  claim: (onProblem: (problem: HostProblem) => void) => Promise<void>;
};

export const host: Host = {
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  serverIsChoosable: true,
  allowsPlainHttp: __DEV__,
  sentryDsn: async () => process.env.EXPO_PUBLIC_SENTRY_DSN,
  claim: () => Promise.resolve(),
};
