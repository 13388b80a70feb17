import { formatDate } from '@clinic/core';

import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';
import { useSnapshot } from '@/hooks/session';

import type { SettingsScreenProps } from '../routes';
import { SubscriptionOffer } from '../shared/SubscriptionOffer';

export function SubscriptionScreen({ navigation }: SettingsScreenProps<'Subscription'>) {
  const entitlement = useSnapshot(({ state }) => state.entitlement);
  return (
    <Page onBack={() => navigation.goBack()} title="Subscription">
      {entitlement && (
        <Hero
          icon="sparkles-outline"
          message={`Until ${formatDate(entitlement.expiresAt)}`}
          title={entitlement.status === 'trial' ? 'Free trial' : 'Active subscription'}
        />
      )}
      <SubscriptionOffer />
    </Page>
  );
}
