import { PLAN_IDS, TRIAL_DAYS, type SubscriptionStatus } from '@clinic/core';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { toast } from '@/components/Toasts';
import { useClinic } from '@/hooks/clinic';
import { useSession } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { Problem } from '@/services/errors';
import { cacheEntitlement } from '@/services/subscription/cacheEntitlement';
import { PLANS } from '@/services/subscription/SubscriptionService';

import { useOwnerCheck } from './ownerPassword';

type Request = () => Promise<SubscriptionStatus>;

/** Trial, buy and restore, for the gate and for Settings. */
export function SubscriptionOffer() {
  const { workspace, subscription } = useSession();
  const clinic = useClinic();
  const { asOwner, dialog } = useOwnerCheck();
  const { run, busy, error } = useAction(
    async (request: Request) => {
      const { status } = await cacheEntitlement(workspace, request());
      if (status === 'expired')
        throw new Problem('refused', 'This clinic has no subscription to restore.');
    },
    { onDone: () => toast.done('The subscription is up to date.') },
  );
  const ask = (request: Request) => ({
    disabled: busy,
    onPress: () => asOwner(() => run(request)),
  });

  return (
    <>
      {!clinic?.entitledUntil && (
        <Button label={`Start ${TRIAL_DAYS}-day trial`} {...ask(() => subscription.startTrial())} />
      )}
      <Card
        footer="This release takes no payment. Buying a plan switches it on, and nothing is charged."
        title="Plans"
      >
        {PLAN_IDS.map((planId) => (
          <Row
            detail="All staff and devices"
            key={planId}
            title={PLANS[planId].name}
            trailing={
              <Button
                aria-label={`Buy ${PLANS[planId].name}`}
                label="Buy"
                look="tinted"
                small
                {...ask(() => subscription.purchase(planId))}
              />
            }
          />
        ))}
      </Card>
      <Notice message={error} />
      <Button label="Restore subscription" look="white" {...ask(() => subscription.restore())} />
      {dialog}
    </>
  );
}
