import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { listTimeZoneOptions, searchTimeZoneOptions } from '../../utils/time/timeZoneOptions';
import {
  EmptyState,
  FieldButton,
  Icon,
  IconButton,
  KeyboardFrame,
  ListRow,
  OutlinedInput,
  Overlay,
  ScreenHeader,
} from '../common';

/** Fills the screen, so that the results have room above the keyboard. */
function TimeZoneSearch({ options, value, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  const renderOption = ({ item: option }) => (
    <ListRow
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.cities.join(', ')}
      trailing={option.value === value && <Icon name="check" tone="primary" />}
      showsChevron={false}
      onPress={() => onSelect(option.value)}
    />
  );

  return (
    <Overlay label={t('teams.timeZone')} onDismiss={onDismiss}>
      <KeyboardFrame
        style={[styles.frame, { backgroundColor: colors.surface, paddingTop: insets.top }]}
      >
        <ScreenHeader
          title={t('teams.timeZone')}
          leading={<IconButton icon="close" label={t('common.close')} onPress={onDismiss} />}
        />
        <OutlinedInput
          autoFocus
          icon="magnify"
          label={t('teams.timeZoneSearch')}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <FlatList
          data={searchTimeZoneOptions(options, query)}
          keyExtractor={(option) => option.value}
          renderItem={renderOption}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <EmptyState
              icon="earth"
              title={t('teams.noTimeZoneTitle')}
              message={t('teams.noTimeZoneMessage')}
            />
          }
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </KeyboardFrame>
    </Overlay>
  );
}

/** The field `timeZone`, which opens a list with search. */
export function TimeZoneField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const [options] = useState(() => listTimeZoneOptions(field.value));
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(timeZone) {
    field.onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <FieldButton
        label={t('teams.timeZone')}
        hint={t('teams.timeZoneHint')}
        trailingIcon="magnify"
        value={field.value}
        formatValue={(timeZone) =>
          options.find(({ value }) => value === timeZone)?.label ?? timeZone
        }
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSearch
          options={options}
          value={field.value}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
