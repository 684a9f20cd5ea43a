import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { assignColumnRole, COLUMN_ROLES } from '../../utils/names/columnMapping';
import { Card, Icon, OptionCard, SectionHeader, Sheet, Stepper } from '../common';
import { TableSample } from './TableSample';

/** Returns the column's heading, if it has one, and its first two values. */
function formatColumnSample(rows, { firstRowIndex }, columnIndex) {
  return rows
    .slice(Math.max(firstRowIndex - 1, 0), firstRowIndex + 2)
    .map((cells) => cells[columnIndex])
    .filter(Boolean)
    .join(' · ');
}

function ColumnRoleSheet({ sample, selectedRole, onSelect, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('addStaff.roleTitle')} subtitle={sample} onDismiss={onDismiss}>
      {COLUMN_ROLES.map((role) => (
        <OptionCard
          key={role}
          title={t(`addStaff.roles.${role}`)}
          subtitle={t(`addStaff.roleHints.${role}`)}
          selected={role === selectedRole}
          trailing={role === selectedRole && <Icon name="check" tone="primary" />}
          onPress={() => onSelect(role)}
        />
      ))}
    </Sheet>
  );
}

/** Shows a pasted table, and lets the manager say what each column is and where the names start. */
export function ColumnMappingCard({ rows, mapping, onMappingChange }) {
  const { t } = useTranslation();
  const [columnIndex, setColumnIndex] = useState(null);

  function handleRoleSelect(role) {
    onMappingChange(assignColumnRole(mapping, columnIndex, role));
    setColumnIndex(null);
  }

  return (
    <>
      <SectionHeader title={t('addStaff.columns')} detail={t('addStaff.columnsHint')} />
      <Card>
        <TableSample rows={rows} mapping={mapping} onColumnPress={setColumnIndex} />
        <View style={styles.firstRow}>
          <Text variant="bodyLarge" style={styles.firstRowLabel}>
            {t('addStaff.firstRow')}
          </Text>
          <Stepper
            label={t('addStaff.firstRowLabel')}
            value={mapping.firstRowIndex}
            valueText={mapping.firstRowIndex + 1}
            maximum={rows.length - 1}
            onValueChange={(firstRowIndex) => onMappingChange({ ...mapping, firstRowIndex })}
          />
        </View>
      </Card>
      {columnIndex !== null && (
        <ColumnRoleSheet
          sample={formatColumnSample(rows, mapping, columnIndex)}
          selectedRole={mapping.roles[columnIndex]}
          onSelect={handleRoleSelect}
          onDismiss={() => setColumnIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  firstRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  firstRowLabel: { flex: 1 },
});
