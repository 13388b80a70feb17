import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useHasGrant } from '@/hooks/clinic';
import { PatientsScreen } from '@/screens/patients/PatientsScreen';
import { TabBar } from '@/screens/patients/TabBar';
import type { SettingsRoutes } from '@/screens/routes';
import { AutoLockScreen } from '@/screens/settings/AutoLockScreen';
import { ClinicDetailsScreen } from '@/screens/settings/ClinicDetailsScreen';
import { DeletedPatientsScreen } from '@/screens/settings/DeletedPatientsScreen';
import { ExportSettingsScreen } from '@/screens/settings/ExportSettingsScreen';
import { PasswordScreen } from '@/screens/settings/PasswordScreen';
import { ReauthenticateScreen } from '@/screens/settings/ReauthenticateScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StaffMemberScreen } from '@/screens/settings/StaffMemberScreen';
import { StaffScreen } from '@/screens/settings/StaffScreen';
import { SubscriptionScreen } from '@/screens/settings/SubscriptionScreen';
import { TemplateScreen } from '@/screens/settings/TemplateScreen';
import { TemplatesScreen } from '@/screens/settings/TemplatesScreen';

const Tabs = createBottomTabNavigator<{ Patients: undefined; Settings: undefined }>();
const Settings = createNativeStackNavigator<SettingsRoutes>();

/** Like the lock, this unmounts: no Settings screen exists without the Owner's fresh grant. */
function SettingsNavigator() {
  if (!useHasGrant()) return <ReauthenticateScreen />;
  return (
    <Settings.Navigator screenOptions={{ headerShown: false }}>
      <Settings.Screen component={SettingsScreen} name="Overview" />
      <Settings.Screen component={ClinicDetailsScreen} name="ClinicDetails" />
      <Settings.Screen component={StaffScreen} name="Staff" />
      <Settings.Screen component={StaffMemberScreen} name="StaffMember" />
      <Settings.Screen component={TemplatesScreen} name="Templates" />
      <Settings.Screen component={TemplateScreen} name="Template" />
      <Settings.Screen component={ExportSettingsScreen} name="ExportSettings" />
      <Settings.Screen component={AutoLockScreen} name="AutoLock" />
      <Settings.Screen component={DeletedPatientsScreen} name="DeletedPatients" />
      <Settings.Screen component={SubscriptionScreen} name="Subscription" />
      <Settings.Screen component={PasswordScreen} name="Password" />
    </Settings.Navigator>
  );
}

export const TabsNavigator = () => (
  <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tabs.Screen component={PatientsScreen} name="Patients" />
    <Tabs.Screen component={SettingsNavigator} name="Settings" />
  </Tabs.Navigator>
);
