export * from './consentForm';
export * from './consentHistory';
export * from './consentState';
export * from './starterTemplate';
export * from './takedowns';
export * from './wording';
