import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ChoiceChip,
  ChoiceChipGroup,
  FieldMessage,
  FormSheet,
  ListRow,
  Stepper,
} from '../../common';
import { describeRule, formatRuleValue, RULE_SETTINGS } from './ruleSettings';

/**
 * Edits one limit. Its value is a number, null for off, or undefined for `inheritedValue`. `range` has
 * the `minimum`, `maximum`, `step` and `presets`.
 */
export function LimitSheet({
  title,
  subtitle,
  range,
  formatValue,
  describeValue,
  initialValue,
  inheritedValue,
  isSaving,
  onSave,
  onDismiss,
}) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const [valueAtOpening] = useState(initialValue);
  const isStale = initialValue !== valueAtOpening && initialValue !== value;
  const { minimum, maximum, step, presets } = range;
  const limit = value === undefined ? inheritedValue : value;

  const formatChoice = (choice) =>
    choice === undefined ? t('workingRules.inherit') : formatValue(choice);

  const renderChoice = (choice) => (
    <ChoiceChip
      key={String(choice)}
      role="radio"
      label={formatChoice(choice)}
      isSelected={choice === value}
      onPress={() => setValue(choice)}
    />
  );

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      hasChanges={value !== initialValue}
      onDismiss={onDismiss}
      footer={
        <Button requiresConnection loading={isSaving} onPress={() => onSave(value)}>
          {t('common.save')}
        </Button>
      }
    >
      <ChoiceChipGroup role="radiogroup" label={t('workingRules.presets')}>
        {inheritedValue !== undefined && renderChoice(undefined)}
        {[null, ...presets].map(renderChoice)}
      </ChoiceChipGroup>
      <ListRow
        title={describeValue(limit)}
        style={styles.limit}
        trailing={
          limit !== null && (
            <Stepper
              label={t('workingRules.stepper')}
              value={Math.round(limit / step)}
              valueText={formatValue(limit)}
              minimum={minimum / step}
              maximum={maximum / step}
              onValueChange={(stepCount) => setValue(stepCount * step)}
            />
          )
        }
      />
      <FieldMessage
        isInset={false}
        error={isStale && { type: 'stale', remoteValue: initialValue }}
        formatValue={formatChoice}
      />
    </FormSheet>
  );
}

/** The `LimitSheet` of a working rule. */
export function RuleSheet({ setting, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <LimitSheet
      title={t(`workingRules.settings.${setting}.title`)}
      subtitle={t(`workingRules.settings.${setting}.hint`)}
      range={RULE_SETTINGS[setting]}
      formatValue={(value) => formatRuleValue(setting, value)}
      describeValue={(value) => describeRule(setting, value)}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
  limit: { paddingHorizontal: 0, paddingVertical: 0 },
});
