import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '../../../utils/collections';
import { ListCard, ListRow, SectionHeader, ToneText } from '../../common';
import { formatRuleValue, RULE_SETTINGS } from './ruleSettings';
import { RuleSheet } from './RuleSheet';

const SETTINGS_BY_GROUP = groupBy(Object.keys(RULE_SETTINGS), (key) => RULE_SETTINGS[key].group);

function RuleRow({ setting, value, inheritedValue, onPress }) {
  const { t } = useTranslation();
  const title = t(`workingRules.settings.${setting}.label`);
  const isInherited = value === undefined;
  const isSet = typeof value === 'number';
  const valueText = formatRuleValue(setting, isInherited ? inheritedValue : value);
  const overridesTeam = !isInherited && inheritedValue !== undefined;

  return (
    <ListRow
      aria-label={t('common.fieldValue', { label: title, value: valueText })}
      title={title}
      subtitle={
        overridesTeam &&
        t('workingRules.overrides', { value: formatRuleValue(setting, inheritedValue) })
      }
      trailing={
        <ToneText variant={isSet ? 'titleMedium' : 'bodyMedium'} tone={isSet ? 'primary' : 'muted'}>
          {valueText}
        </ToneText>
      }
      onPress={onPress}
    />
  );
}

/**
 * The working rules by group. A row opens a sheet that changes its rule.
 *
 * @param {object} props
 * @param {object} props.rules The team's rules or, with `inheritedRules`, a member's overrides.
 * @param {string} [props.initialSetting] The rule whose sheet is open at first.
 * @param {(setting: string, value: number|null|undefined, options: {onSuccess: Function}) => void} props.onChange
 *   Null is off and undefined inherits. `onSuccess` closes the sheet.
 */
export function RuleList({ rules, inheritedRules = {}, initialSetting, isSaving, onChange }) {
  const { t } = useTranslation();
  const [openSetting, setOpenSetting] = useState(initialSetting);
  const handleDismiss = () => setOpenSetting(null);

  function handleSave(value) {
    if (value === rules[openSetting]) handleDismiss();
    else onChange(openSetting, value, { onSuccess: handleDismiss });
  }

  return (
    <>
      {[...SETTINGS_BY_GROUP].map(([group, settings]) => (
        <Fragment key={group}>
          <SectionHeader title={t(`workingRules.groups.${group}`)} />
          <ListCard>
            {settings.map((setting) => (
              <RuleRow
                key={setting}
                setting={setting}
                value={rules[setting]}
                inheritedValue={inheritedRules[setting]}
                onPress={() => setOpenSetting(setting)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {openSetting && (
        <RuleSheet
          setting={openSetting}
          initialValue={rules[openSetting]}
          inheritedValue={inheritedRules[openSetting]}
          isSaving={isSaving}
          onSave={handleSave}
          onDismiss={handleDismiss}
        />
      )}
    </>
  );
}
