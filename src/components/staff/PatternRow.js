import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button, FieldMessage, ListRow, Note, SelectField, Sheet, Stepper } from '../common';
import { PatternPreview } from './PatternPreview';

/** The row and sheet that set a member form's `patternId` and `patternOffsetDays`. */
export function PatternRow({ control, patterns, shiftTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [patternId, fixedDays] = useWatch({ control, name: ['patternId', 'fixedDays'] });
  const { field: offsetField } = useController({ control, name: 'patternOffsetDays' });
  const { errors } = useFormState({ control });
  const findPattern = (id) => patterns.find((candidate) => candidate.id === id);
  const pattern = findPattern(patternId);
  // A stored offset can exceed a cycle that was shortened later.
  const offsetDays = pattern ? offsetField.value % pattern.cycle.length : 0;
  const hasPatterns = patterns.length > 0;
  const handleDismiss = () => setIsOpen(false);

  function handleCreatePattern() {
    handleDismiss();
    navigation.navigate('PatternEditor', {});
  }

  return (
    <>
      <ListRow
        icon="sync"
        title={t('staff.pattern.title')}
        subtitle={
          pattern
            ? t('staff.pattern.summary', { name: pattern.name, count: offsetDays })
            : t('staff.pattern.none')
        }
        onPress={() => setIsOpen(true)}
      />
      <FieldMessage
        error={errors.patternId}
        formatValue={(id) => findPattern(id)?.name}
        style={styles.error}
      />
      <FieldMessage
        error={errors.patternOffsetDays}
        formatValue={(count) => t('staff.pattern.offsetDays', { count })}
        style={styles.error}
      />
      <Sheet
        visible={isOpen}
        title={t('staff.pattern.title')}
        subtitle={t('staff.pattern.hint')}
        onDismiss={handleDismiss}
        footer={
          hasPatterns ? (
            <Button onPress={handleDismiss}>{t('common.done')}</Button>
          ) : (
            <Button requiresConnection icon="plus" onPress={handleCreatePattern}>
              {t('staff.pattern.create')}
            </Button>
          )
        }
      >
        {hasPatterns ? (
          <SelectField
            control={control}
            name="patternId"
            label={t('staff.pattern.label')}
            options={[
              { value: null, label: t('staff.pattern.none') },
              ...patterns.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            rules={{ onChange: () => offsetField.onChange(0) }}
          />
        ) : (
          <Note message={t('staff.pattern.empty')} />
        )}
        {pattern && (
          <>
            <ListRow
              title={t('staff.pattern.offset')}
              subtitle={t('staff.pattern.offsetHint')}
              style={styles.offsetRow}
              trailing={
                <Stepper
                  label={t('staff.pattern.offsetLabel')}
                  value={offsetDays}
                  valueText={t('staff.pattern.offsetDays', { count: offsetDays })}
                  maximum={pattern.cycle.length - 1}
                  onValueChange={offsetField.onChange}
                />
              }
            />
            <PatternPreview
              pattern={pattern}
              offsetDays={offsetDays}
              fixedDays={fixedDays}
              shiftTypes={shiftTypes}
            />
          </>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
  offsetRow: { paddingHorizontal: 0, paddingVertical: SPACING.xs },
});
