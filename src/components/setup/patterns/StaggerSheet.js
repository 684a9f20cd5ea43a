import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useStaggerPattern } from '../../../hooks/setup/patterns';
import { expandPattern, listStaggeredOffsets } from '../../../scheduling/setup/patterns';
import { showToast } from '../../../services/toast';
import { indexById } from '../../../utils/collections';
import { DAYS_PER_WEEK, listDates } from '../../../utils/time/dates';
import { Button, CollapsibleList, ListRow, Sheet, ShiftChip } from '../../common';
import { cycleStyles } from './cycleLayout';

/** Previews, and saves, offsets that spread `members` evenly over the cycle of their `pattern`. */
export function StaggerSheet({ pattern, members, shiftTypes, onDismiss }) {
  const { t } = useTranslation();
  const staggerPattern = useStaggerPattern();
  const shiftTypesById = indexById(shiftTypes);
  const offsets = listStaggeredOffsets(pattern.cycle.length, members.length);
  const previewDates = listDates(pattern.anchorDate, DAYS_PER_WEEK);

  function handleSaved() {
    onDismiss();
    showToast({ type: 'success', message: t('setup.stagger.saved', { name: pattern.name }) });
  }

  function handleSave() {
    const changes = members.map(({ id }, index) => ({
      membershipId: id,
      patternId: pattern.id,
      offsetDays: offsets[index],
    }));
    staggerPattern.mutate(changes, { onSuccess: handleSaved });
  }

  const renderMember = (member, index) => (
    <View>
      <ListRow
        title={member.displayName}
        value={t('setup.stagger.offset', { count: offsets[index] })}
        style={styles.member}
      />
      <View aria-hidden style={cycleStyles.grid}>
        {expandPattern(pattern, previewDates, offsets[index]).map((shiftTypeId, dayIndex) => (
          <View key={dayIndex} style={cycleStyles.day}>
            <ShiftChip shiftType={shiftTypesById.get(shiftTypeId)} />
          </View>
        ))}
      </View>
    </View>
  );

  return (
    <Sheet
      title={t('setup.stagger.title', { name: pattern.name })}
      subtitle={t('setup.stagger.hint')}
      onDismiss={onDismiss}
      footer={
        <Button requiresConnection loading={staggerPattern.isPending} onPress={handleSave}>
          {t('setup.stagger.save', { count: members.length })}
        </Button>
      }
    >
      <CollapsibleList items={members} getKey={({ id }) => id} renderItem={renderMember} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  member: { minHeight: 0, paddingHorizontal: 0, paddingVertical: SPACING.xs },
});
