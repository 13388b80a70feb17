import { judgeEntitlement, subscriptionOf } from './entitlement';

const atHour = (hours) => new Date(Date.UTC(2027, 0, 1) + hours * 3_600_000);
const iso = (hours) => atHour(hours).toISOString();

test.each([
  ['active', 500, 72, 'entitled'],
  ['active', 500, 72.01, 'unverified'],
  ['trial', 10, 10, 'expired'],
  ['trial', 10, 100, 'unverified'],
  ['expired', 0, 100, 'expired'],
])(
  '%s until hour %d, checked at hour 0 and judged at hour %d, is %s',
  (status, until, now, verdict) => {
    expect(
      judgeEntitlement({ status, expiresAt: iso(until), checkedAt: iso(0) }, atHour(now)),
    ).toBe(verdict);
  },
);

test.each([
  [null, null, 'expired'],
  [null, iso(2), 'trial'],
  ['monthly', iso(2), 'active'],
  ['monthly', iso(1), 'expired'],
])('a clinic with plan %s until %s is %s', (planId, entitledUntil, status) => {
  expect(subscriptionOf({ createdAt: iso(0), planId, entitledUntil }, atHour(1)).status).toBe(
    status,
  );
});
