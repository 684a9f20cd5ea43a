import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../constants/limits';
import { SIZES, SPACING } from '../../constants/theme';
import { Avatar, Icon, ListRow } from '../common';

function getAppearance(problem) {
  if (problem === null) return { icon: 'check', tone: 'success' };
  if (problem === 'tooLong') return { icon: 'alert-octagon', tone: 'error' };
  return { icon: 'minus-circle-outline', tone: 'warning' };
}

/** One result of `previewNameList`. */
export const NamePreviewRow = memo(function NamePreviewRow({ name, problem }) {
  const { t } = useTranslation();
  const { icon, tone } = getAppearance(problem);
  return (
    <ListRow
      leading={<Avatar name={name} size={SPACING.xxl} tone={problem ? 'muted' : 'primary'} />}
      title={name}
      subtitle={problem && t(`staff.add.problems.${problem}`, { maximum: LIMITS.nameLength })}
      subtitleTone={tone}
      trailing={<Icon name={icon} tone={tone} />}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, paddingVertical: SPACING.sm },
});
