export * from './consentState';
export * from './starterTemplate';
