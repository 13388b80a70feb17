import { TRIAL_DAYS, formatDate } from '@clinic/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen, ScrollColumn } from '@/components/Screen';
import { Hero, ProgressBar } from '@/components/States';
import { useClinic } from '@/hooks/clinic';
import { useSession, useSnapshot } from '@/hooks/session';
import { useSyncProgress, useSyncStatus } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';
import { cacheEntitlement } from '@/services/subscription/cacheEntitlement';
import { useEntitlementStore } from '@/stores/entitlement';

import { SubscriptionOffer } from '../shared/SubscriptionOffer';
import { SignInScreen } from '../signIn/SignInScreen';

function CheckAgain() {
  const { workspace, subscription } = useSession();
  const status = useSyncStatus();
  const check = useAction(() => cacheEntitlement(workspace, subscription.getEntitlement()));
  const going = status.kind === 'upToDate' || status.kind === 'waiting';
  return (
    <>
      <Notice message={going ? check.error : status.text} tone="caution" />
      <Button
        busy={check.busy}
        label="Try again"
        look={going ? 'white' : 'filled'}
        onPress={check.run}
      />
    </>
  );
}

const FirstSync = () => (
  <>
    <Hero
      icon="cloud-download-outline"
      message="Fetching its staff, patients and consents."
      title="Joining your clinic"
    />
    <ProgressBar label="First sync" progress={useSyncProgress()} />
    <CheckAgain />
  </>
);

const Unverified = () => (
  <>
    <Hero
      icon="cloud-offline-outline"
      message="The subscription has not been checked for over 72 hours. Everything on this device is safe."
      title="Connect to verify"
    />
    <CheckAgain />
  </>
);

function Inactive() {
  const clinic = useClinic();
  return (
    <>
      {clinic?.entitledUntil ? (
        <Hero
          icon="time-outline"
          message={`It ended on ${formatDate(clinic.entitledUntil)}. Nothing has been deleted, and saved work still syncs.`}
          title={clinic.planId ? 'The subscription has expired' : 'The trial has expired'}
        />
      ) : (
        <Hero
          icon="sparkles-outline"
          message={`Every feature, for the whole clinic, for ${TRIAL_DAYS} days.`}
          title="Start your free trial"
        />
      )}
      <SubscriptionOffer />
    </>
  );
}

export function GateScreen() {
  const { verdict } = useEntitlementStore();
  const joining = useSnapshot(({ state }) => state.entitlement === null);
  const [signingIn, setSigningIn] = useState(false);
  if (signingIn) return <SignInScreen onClose={() => setSigningIn(false)} />;
  return (
    <Screen>
      <ScrollColumn centred>
        {joining ? <FirstSync /> : verdict === 'unverified' ? <Unverified /> : <Inactive />}
        <Button label="Owner sign-in" look="plain" onPress={() => setSigningIn(true)} />
      </ScrollColumn>
    </Screen>
  );
}
