import { countryName, findCountries } from '@clinic/core';
import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useState } from 'react';
import type { ControllerFieldState } from 'react-hook-form';
import { View } from 'react-native';

import { FieldLabel, FieldNote } from '@/components/Field';
import { Overlay } from '@/components/Overlay';
import { Row } from '@/components/Row';
import { Column, Header, Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Hero } from '@/components/States';

function CountryList({
  onChoose,
  onClose,
}: {
  onChoose: (code: string) => void;
  onClose: () => void;
}) {
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <Header onBack={onClose} title="Country" />
      <Column className="flex-1 gap-3 px-4">
        <SearchField autoFocus label="Search countries" onChange={setQuery} value={query} />
        <FlashList
          data={findCountries(query)}
          keyboardShouldPersistTaps="handled"
          keyExtractor={({ code }) => code}
          ListEmptyComponent={
            <Hero icon="search" message="Check the spelling." title="No country matches" />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <View className="border-b border-hairline bg-white">
              <Row onPress={() => onChoose(item.code)} title={item.name} trailing={null} />
            </View>
          )}
          style={{ borderRadius: 12 }}
        />
      </Column>
    </Screen>
  );
}

type CountryFieldProps = {
  field: { value: string; onChange: (code: string) => void };
  fieldState: ControllerFieldState;
};

/** Takes what a form's `Controller` passes to `render`. */
export function CountryField({
  field: { value, onChange },
  fieldState: { error },
}: CountryFieldProps) {
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const shown = value ? countryName(value) : 'Choose';
  return (
    <View className="gap-1.5">
      <FieldLabel label="Country" />
      <View
        className={clsx('rounded-xl border bg-white', error ? 'border-red' : 'border-avatar-top')}
      >
        <Row
          aria-label={`Country: ${shown}`}
          onPress={() => setChoosing(true)}
          title={shown}
          tone={value ? 'black' : 'muted'}
        />
      </View>
      <FieldNote error={error?.message} />
      {choosing && (
        <Overlay onClose={close}>
          <CountryList
            onChoose={(code) => {
              onChange(code);
              close();
            }}
            onClose={close}
          />
        </Overlay>
      )}
    </View>
  );
}
