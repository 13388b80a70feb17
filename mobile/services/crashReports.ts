import {
  captureException,
  init,
  type ErrorEvent,
  type ReactNativeOptions,
  type StackFrame,
} from '@sentry/react-native';

import { Problem, isProblem } from './errors';

export type ErrorSource = 'unhandled' | 'screen' | 'action' | 'sync';

const ERROR_TYPES = ['Problem', 'TypeError', 'RangeError', 'ReferenceError', 'SyntaxError'];
const BUNDLE_NAME = /(?:^|\/)((?:index|main)[\w.-]*\.(?:js|bundle|jsbundle|hbc))(?:\?|$)/;

/** A message's later lines can be parsed as frames, so only positions in our own bundle pass. */
function allowedFrame({ filename, lineno, colno }: StackFrame): StackFrame[] {
  const bundle = BUNDLE_NAME.exec(filename ?? '')?.[1];
  return bundle ? [{ filename: `app:///${bundle}`, lineno, colno }] : [];
}

/** Builds a new event from an allow-list. Messages never pass, as any may hold a patient's name. */
function allowedEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { event_id, timestamp, platform, level, release, environment, tags, exception } = event;
  const values = exception?.values?.map(({ type = '', stacktrace }) => ({
    type: ERROR_TYPES.includes(type) ? type : 'Error',
    value: error instanceof Problem ? error.code : 'message withheld',
    stacktrace: { frames: stacktrace?.frames?.flatMap(allowedFrame) },
  }));
  const source = tags?.source ?? 'unhandled';
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    tags: { source },
    exception: { values },
  };
}

export const crashReportOptions = (dsn: string): ReactNativeOptions => ({
  dsn,
  // The native layer would skip `beforeSend`, and keep events that can't be sent.
  enableNative: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  sendClientReports: false,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  integrations: (defaults) => defaults.filter(({ name }) => !/Breadcrumbs|Session/.test(name)),
  beforeSend: (event, hint) => allowedEvent(event, hint.originalException),
});

export function startCrashReports(dsn: string | undefined): void {
  if (dsn) init(crashReportOptions(dsn));
}

export function reportError(error: unknown, source: ErrorSource): void {
  // A refusal that staff can read is no fault of the app, and neither is working offline.
  const expected =
    source === 'sync' ? isProblem(error, 'offline', 'locked') : error instanceof Problem;
  if (!expected) captureException(error, { tags: { source } });
}
