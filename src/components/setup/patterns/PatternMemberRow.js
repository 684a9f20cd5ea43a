import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { FieldMessage } from '../../common';
import { MemberCheckboxRow } from '../MemberCheckboxRow';

/** A checkbox for whether `member` works `patternId`. Its field holds the member's pattern id. */
export function PatternMemberRow({ control, member, patternId, patternsById }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: member.id });
  const isChecked = field.value === patternId;
  const otherPatternId = member.patternId === patternId ? null : member.patternId;
  const getPatternName = (id) => patternsById.get(id)?.name;
  const subtitleKey = isChecked ? 'setup.patternMembers.replaces' : 'setup.patternMembers.current';

  return (
    <>
      <MemberCheckboxRow
        member={member}
        isChecked={isChecked}
        subtitle={otherPatternId && t(subtitleKey, { name: getPatternName(otherPatternId) })}
        subtitleTone={isChecked ? 'warning' : 'muted'}
        onPress={() => field.onChange(isChecked ? otherPatternId : patternId)}
      />
      <FieldMessage error={fieldState.error} formatValue={getPatternName} style={styles.message} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: 0, paddingBottom: SPACING.md },
});
