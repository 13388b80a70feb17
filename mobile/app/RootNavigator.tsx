import { QueryClientProvider } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { OverlayHost } from '@/components/Overlay';
import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';
import { ToastHost } from '@/components/Toasts';
import { keepChartsCurrent } from '@/hooks/patients';
import { createQueryClient } from '@/hooks/queryClient';
import { SessionContext } from '@/hooks/session';
import { GateScreen } from '@/screens/gate/GateScreen';
import { LockScreen } from '@/screens/lock/LockScreen';
import { PatientModeScreen } from '@/screens/patientMode/PatientModeScreen';
import { ClinicSetUpScreen } from '@/screens/signIn/ClinicSetUpScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { accessOf } from '@/services/access/accessMachine';
import { reportError } from '@/services/crashReports';
import { useAccessStore } from '@/stores/access';
import { useSignInStore } from '@/stores/signIn';

import { StaffNavigator } from './StaffNavigator';

const SCREENS = {
  signedOut: SignInScreen,
  settingUp: ClinicSetUpScreen,
  gated: GateScreen,
  locked: LockScreen,
  staff: StaffNavigator,
  patient: PatientModeScreen,
};

const CrashedScreen = ({ resetErrorBoundary }: FallbackProps) => (
  <Page centred>
    <Hero
      icon="alert-circle-outline"
      message="Everything that was saved is safe."
      title="This screen stopped working"
    >
      <Button label="Go back" onPress={resetErrorBoundary} />
    </Hero>
  </Page>
);

/** Dialogs, toasts, cached queries and the keyboard all belong to one state, and end with it. */
function StateScreens({ state }: { state: keyof typeof SCREENS }) {
  const [queryClient] = useState(createQueryClient);
  const workspace = use(SessionContext)?.workspace;
  useEffect(() => workspace && keepChartsCurrent(workspace, queryClient), [workspace, queryClient]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => () => Keyboard.dismiss(), []);
  const Screens = SCREENS[state];
  return (
    <QueryClientProvider client={queryClient}>
      <ErrorBoundary
        FallbackComponent={CrashedScreen}
        onError={(error) => reportError(error, 'screen')}
      >
        <OverlayHost>
          <Screens />
        </OverlayHost>
        <ToastHost />
      </ErrorBoundary>
    </QueryClientProvider>
  );
}

/** Mounts the screens of the present access state, and no others. */
export function RootNavigator() {
  const { session, newOwner } = useSignInStore();
  const access = useAccessStore(accessOf);
  const state = newOwner ? 'settingUp' : session ? access : 'signedOut';
  return (
    <SessionContext value={session}>
      <View className="flex-1" role="main">
        <StateScreens key={`${state} ${session?.workspace.identity.storeName}`} state={state} />
      </View>
    </SessionContext>
  );
}
