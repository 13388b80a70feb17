import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

/** There is no `upgrade-insecure-requests`: over HTTP the page must load, to ask for HTTPS. */
export const securityHeaders = (sentryDsn?: string): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      connectSrc: [SELF, 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
      mediaSrc: ['blob:'],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [SELF],
    },
  },
  // A clinic's other sites are not this server's to decide for.
  strictTransportSecurity: { includeSubDomains: false },
});
