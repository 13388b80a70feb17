import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useBackButton } from '@/components/useBackButton';
import { useIsOwner } from '@/hooks/clinic';
import { useSignInRefused } from '@/hooks/sync';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { PatientScreen } from '@/screens/patient/PatientScreen';
import { PatientFormScreen } from '@/screens/patientForm/PatientFormScreen';
import type { StaffRoutes } from '@/screens/routes';
import { SetAsideScreen } from '@/screens/setAside/SetAsideScreen';
import { SignInAgainScreen } from '@/screens/signIn/SignInScreen';
import { useAccessStore } from '@/stores/access';
import { colors } from '@/theme/tokens';

import { consentRoutes } from './consentRoutes';
import { photoRoutes } from './photoRoutes';
import { AS_MODAL, StaffStack } from './staffStack';
import { TabsNavigator } from './TabsNavigator';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };

/** The Patients tab, with the patient's page on top when the device comes back from them. */
function firstRoutes() {
  const { holder } = useAccessStore.getState();
  const patientId = holder?.kind === 'staff' ? holder.patientId : undefined;
  const patient = { name: 'Patient', params: { patientId, tab: 'Consent' } };
  return { routes: [{ name: 'Tabs' }, ...(patientId ? [patient] : [])] };
}

export function StaffNavigator() {
  const navigation = useNavigationContainerRef<StaffRoutes>();
  const [initialState] = useState(firstRoutes);
  useBackButton(() => navigation.canGoBack() && navigation.goBack());

  const isOwner = useIsOwner();
  const ownerMustSignIn = useSignInRefused() && isOwner;
  useEffect(() => {
    if (ownerMustSignIn) navigation.navigate('SignInAgain');
  }, [ownerMustSignIn, navigation]);

  // With no `linking` and no document title, no address reaches a screen or names a patient.
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      initialState={initialState}
      ref={navigation}
      theme={THEME}
    >
      <StaffStack.Navigator screenOptions={{ headerShown: false }}>
        <StaffStack.Screen component={TabsNavigator} name="Tabs" />
        <StaffStack.Screen component={PatientScreen} name="Patient" />
        <StaffStack.Screen component={SetAsideScreen} name="SetAside" />
        <StaffStack.Screen component={ExportScreen} name="Export" />
        {photoRoutes}
        {consentRoutes}
        <StaffStack.Group screenOptions={AS_MODAL}>
          <StaffStack.Screen component={PatientFormScreen} name="PatientForm" />
          <StaffStack.Screen component={SignInAgainScreen} name="SignInAgain" />
        </StaffStack.Group>
      </StaffStack.Navigator>
    </NavigationContainer>
  );
}
