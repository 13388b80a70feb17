// `npm run demo`: the in-memory stand-in, filled with an invented clinic.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { entitlementSchema } from '@clinic/core';
import { startStandIn } from '@clinic/server/src/standIn';

import { OWNER, SampleClinic } from './SampleClinic';
import { DEMO_STAFF, fillDemoClinic } from './demoClinic';

async function main() {
  const { values } = parseArgs({ options: { subscription: { type: 'string', default: 'trial' } } });
  const status = entitlementSchema.shape.status.safeParse(values.subscription.trim().toLowerCase());
  if (!status.success) throw new Error('--subscription takes trial, active or expired.');

  const { url } = await startStandIn({
    port: Number(process.env.PORT || 8080),
    webRoot: path.join(__dirname, '../dist/web'),
  });
  const clinic = await SampleClinic.create(url);
  await fillDemoClinic(clinic);
  await clinic.setSubscription(status.data);

  console.log(`The demo clinic is at ${url}. Its people are invented, and nothing is kept once it stops.

Owner sign-in
  E-mail    ${OWNER.email}
  Password  ${OWNER.password}

PINs
${[OWNER, ...DEMO_STAFF].map(({ name, pin }) => `  ${name.padEnd(14)}${pin}`).join('\n')}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
