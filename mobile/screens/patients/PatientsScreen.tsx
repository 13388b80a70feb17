import { memo, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Hero } from '@/components/States';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useCurrentStaff } from '@/hooks/clinic';
import { usePatientRows } from '@/hooks/patients';
import { searchAsTyped } from '@/services/patients/search';
import { lockDevice } from '@/stores/access';

import { useStaffNavigation } from '../routes';
import { SyncLine } from '../shared/SyncLine';
import { PatientList } from './PatientList';
import { ResumeCards } from './ResumeCards';
import { useAddPatient } from './useAddPatient';

function CurrentStaffPill() {
  const name = useCurrentStaff()?.displayName ?? '';
  return (
    <Tappable
      aria-label={`${name}: lock or change user`}
      className="max-w-full flex-row items-center gap-1.5 rounded-full bg-white px-3.5"
      onPress={lockDevice}
    >
      <Icon color="action" name="lock-closed" size={16} />
      <Text className="shrink" strong tone="action" variant="subhead">
        {name}
      </Text>
    </Tappable>
  );
}

const NoPatients = () => (
  <Hero icon="people-outline" title="No patients yet – add your first patient.">
    <Button label="Add your first patient" onPress={useAddPatient()} />
  </Hero>
);

const NoMatch = () => (
  <Hero icon="search" message="Try fewer letters, or a year of birth." title="No patient matches" />
);

const FoundPatients = memo(function FoundPatients({ query }: { query: string }) {
  const rows = usePatientRows();
  const present = useMemo(() => rows.filter(({ deletedAt }) => !deletedAt), [rows]);
  const search = useMemo(() => searchAsTyped(present), [present]);
  const found = useMemo(() => search(query), [search, query]);
  const top = (
    <>
      {!query && <ResumeCards />}
      {found.length === 0 && (present.length ? <NoMatch /> : <NoPatients />)}
    </>
  );
  return <PatientList query={query} rows={found} top={top} />;
});

function SearchablePatients() {
  const navigation = useStaffNavigation();
  const [query, setQuery] = useState('');
  // The list follows the field, so that drawing it never holds up a quick typist.
  const listedQuery = useDeferredValue(query);
  return (
    <>
      <View className="px-4">
        <SearchField label="Search patients" onChange={setQuery} value={query} />
        <SyncLine
          onShowSetAside={() => navigation.navigate('SetAside')}
          onSignIn={() => navigation.navigate('SignInAgain')}
        />
      </View>
      <FoundPatients query={listedQuery} />
    </>
  );
}

export const PatientsScreen = () => (
  <Screen>
    <Column className="flex-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-2 pt-3">
        <Text role="heading" variant="large">
          Patients
        </Text>
        <CurrentStaffPill />
      </View>
      <SearchablePatients />
    </Column>
  </Screen>
);
