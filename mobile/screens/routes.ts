import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export const PATIENT_TABS = ['Photos', 'Consent', 'Exports'] as const;
export type PatientTab = (typeof PATIENT_TABS)[number];

export type StaffRoutes = {
  Tabs: undefined;
  SignInAgain: undefined;
  SetAside: undefined;
  /** An id that no patient has yet adds one. */
  PatientForm: { patientId: string };
  Patient: { patientId: string; tab?: PatientTab };
  Camera: { patientId: string };
  Photo: { patientId: string; photoId: string };
  Compare: { patientId: string };
  ChooseTemplate: { patientId: string };
  ConsentRecord: { patientId: string; consentId: string };
  Export: { patientId: string };
};

export type SettingsRoutes = {
  Overview: undefined;
  ClinicDetails: undefined;
  Staff: undefined;
  StaffMember: { staffId: string };
  Templates: undefined;
  /** Null adds a template. */
  Template: { templateId: string | null };
  ExportSettings: undefined;
  AutoLock: undefined;
  DeletedPatients: undefined;
  Subscription: undefined;
  Password: undefined;
};

export type StaffScreenProps<Name extends keyof StaffRoutes> = NativeStackScreenProps<
  StaffRoutes,
  Name
>;
export type SettingsScreenProps<Name extends keyof SettingsRoutes> = NativeStackScreenProps<
  SettingsRoutes,
  Name
>;

export const useStaffNavigation = () => useNavigation<NativeStackNavigationProp<StaffRoutes>>();
