import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { indexById } from '../../../utils/collections';
import { Card, ListRow, ShiftChip, ToneText, Touchable } from '../../common';
import { cycleStyles } from './cycleLayout';

const PREVIEW_DAY_COUNT = 14;

/** A pattern with the first days of its cycle. `detail` follows its length; children go last. */
export function PatternCard({ name, cycle, shiftTypes, detail, onPress, children }) {
  const { t } = useTranslation();
  const shiftTypesById = indexById(shiftTypes);
  const lengthText = t('setup.patterns.days', { count: cycle.length });
  const hiddenDayCount = cycle.length - PREVIEW_DAY_COUNT;

  return (
    <Card style={[styles.card, children && styles.cardWithAction]}>
      <Touchable
        aria-label={[name, lengthText, detail].join(', ')}
        onPress={onPress}
        style={styles.preview}
      >
        <ListRow
          showsChevron
          title={name}
          subtitle={`${lengthText} · ${detail}`}
          style={styles.row}
        />
        <View style={cycleStyles.grid}>
          {cycle.slice(0, PREVIEW_DAY_COUNT).map((id, index) => (
            <View key={index} style={cycleStyles.day}>
              <ShiftChip shiftType={shiftTypesById.get(id)} />
            </View>
          ))}
        </View>
        {hiddenDayCount > 0 && (
          <ToneText>{t('setup.patterns.moreDays', { count: hiddenDayCount })}</ToneText>
        )}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  cardWithAction: { paddingBottom: SPACING.xs },
  preview: { gap: SPACING.xs },
  row: { paddingHorizontal: 0 },
});
