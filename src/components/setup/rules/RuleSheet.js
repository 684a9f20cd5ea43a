import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormSheet } from '../../availability/FormSheet';
import { Button, ChoiceChip, ChoiceChipGroup, ListRow, Stepper } from '../../common';
import { describeRule, formatRuleValue, RULE_SETTINGS } from './ruleSettings';

/** Edits one rule. Its value is a number, null for off, or undefined for `inheritedValue`. */
export function RuleSheet({ setting, initialValue, inheritedValue, isSaving, onSave, onDismiss }) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const { minimum, maximum, step, presets } = RULE_SETTINGS[setting];
  const limit = value === undefined ? inheritedValue : value;

  const renderChoice = (choice, label = formatRuleValue(setting, choice)) => (
    <ChoiceChip
      key={label}
      role="radio"
      label={label}
      isSelected={choice === value}
      onPress={() => setValue(choice)}
    />
  );

  return (
    <FormSheet
      title={t(`workingRules.settings.${setting}.title`)}
      subtitle={t(`workingRules.settings.${setting}.hint`)}
      hasChanges={value !== initialValue}
      onDismiss={onDismiss}
      footer={
        <Button requiresConnection loading={isSaving} onPress={() => onSave(value)}>
          {t('common.save')}
        </Button>
      }
    >
      <ChoiceChipGroup role="radiogroup" label={t('workingRules.presets')}>
        {inheritedValue !== undefined && renderChoice(undefined, t('workingRules.inherit'))}
        {[null, ...presets].map((choice) => renderChoice(choice))}
      </ChoiceChipGroup>
      <ListRow
        title={describeRule(setting, limit)}
        style={styles.limit}
        trailing={
          limit !== null && (
            <Stepper
              label={t('workingRules.stepper')}
              value={Math.round(limit / step)}
              valueText={formatRuleValue(setting, limit)}
              minimum={minimum / step}
              maximum={maximum / step}
              onValueChange={(stepCount) => setValue(stepCount * step)}
            />
          )
        }
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  limit: { paddingHorizontal: 0, paddingVertical: 0 },
});
