import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../constants/limits';
import { setMaxCount, toMaxCounts, toShiftLimits } from '../../../scheduling/members/shiftLimits';
import { ListCard, ListRow, SectionHeader, ToneText } from '../../common';
import { LimitSheet } from '../../setup/rules/RuleSheet';

const COUNT_RANGE = { minimum: 0, maximum: LIMITS.shiftLimitCount, step: 1, presets: [0, 2, 4, 8] };

/** The most shifts of each type in any 28 days. `onChange(shiftLimits, { onSuccess })` saves them. */
export function ShiftLimitList({ shiftLimits, shiftTypes, isSaving, onChange }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const openShiftType = shiftTypes.find(({ id }) => id === openId);
  const maxCounts = toMaxCounts(shiftLimits);
  const getMaxCount = (id) => maxCounts[id] ?? null;
  const formatCount = (count) =>
    count === null ? t('staff.limits.unlimited') : t('staff.limits.count', { count });
  const handleDismiss = () => setOpenId(null);

  function handleSave(maxCount) {
    const changedLimits = toShiftLimits(setMaxCount(maxCounts, openId, maxCount), shiftTypes);
    onChange(changedLimits, { onSuccess: handleDismiss });
  }

  function renderRow({ id, name }) {
    const value = formatCount(getMaxCount(id));
    const textProps =
      id in maxCounts ? { variant: 'titleMedium', tone: 'primary' } : { variant: 'bodyMedium' };
    return (
      <ListRow
        key={id}
        aria-label={t('common.fieldValue', { label: name, value })}
        title={name}
        trailing={<ToneText {...textProps}>{value}</ToneText>}
        onPress={() => setOpenId(id)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('staff.limits.shiftsTitle')} />
      <ListCard>{shiftTypes.map(renderRow)}</ListCard>
      {openShiftType && (
        <LimitSheet
          title={openShiftType.name}
          subtitle={t('staff.limits.shiftHint')}
          range={COUNT_RANGE}
          formatValue={formatCount}
          describeValue={(count) =>
            count === null ? t('staff.limits.anyNumber') : t('staff.limits.description', { count })
          }
          initialValue={getMaxCount(openId)}
          isSaving={isSaving}
          onSave={handleSave}
          onDismiss={handleDismiss}
        />
      )}
    </>
  );
}
