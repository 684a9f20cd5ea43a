import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useFairnessText } from '../../hooks/review/useFairnessText';
import { useAutoFillText } from '../../hooks/rosterEditor/useAutoFillText';
import { explainGap, explainUnmetPreference } from '../../scheduling/autoFill/explanations';
import { MAX_WEEKLY_HOURS_WITHOUT_TARGET } from '../../scheduling/autoFill/profiles';
import { formatDate } from '../../utils/format/formatDates';
import { Avatar, CollapsibleList, ListRow, Pill, Sheet, ShiftIcon } from '../common';
import { ConflictRow } from '../review/ConflictRow';
import { LeaveRequestRow } from '../review/LeaveRequestRow';

function GapItem({ item: gap, preview }) {
  const { t } = useTranslation();
  const { describeGap } = useAutoFillText();
  const shiftType = preview.context.shiftTypesById.get(gap.shiftTypeId);

  return (
    <ListRow
      leading={<ShiftIcon shiftType={shiftType} />}
      title={t('autoFill.gaps.shift', { date: formatDate(gap.date), shift: shiftType.name })}
      subtitle={describeGap(explainGap(preview, gap))}
      trailing={<Pill tone="error" label={t('autoFill.gaps.shortfall', { count: gap.gapCount })} />}
    />
  );
}

function PreferenceItem({ item: preference, preview }) {
  const { t } = useTranslation();
  const { describeUnmetPreference } = useAutoFillText();
  const name = preview.context.membersById.get(preference.membershipId).displayName;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={t(`autoFill.unmetPreferences.${preference.kind}`, {
        name,
        date: formatDate(preference.date),
      })}
      subtitle={describeUnmetPreference(explainUnmetPreference(preview, preference))}
    />
  );
}

function ConflictItem({ item: conflict, preview: { context } }) {
  return (
    <ConflictRow
      conflict={conflict}
      memberName={context.membersById.get(conflict.membershipId).displayName}
    />
  );
}

function FlagItem({ item: { row, includesHistory } }) {
  const { t } = useTranslation();
  const { describeFlags } = useFairnessText();
  const { displayName } = row.member;
  const lines = describeFlags(row);
  if (includesHistory) lines.push(t('autoFill.flags.withHistory'));
  else if (row.leaveDayCount > 0)
    lines.push(t('review.fairness.leaveDays', { count: row.leaveDayCount }));

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={lines.join('\n')}
    />
  );
}

function MemberItem({ item: { id, displayName }, onOpenMember }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      value={t('autoFill.membersWithoutTarget.setHours')}
      onPress={() => onOpenMember(id)}
    />
  );
}

function LeaveRequestItem({ item: request, preview: { context }, onOpenMember }) {
  return (
    <LeaveRequestRow
      request={request}
      memberName={context.membersById.get(request.membershipId).displayName}
      onPress={() => onOpenMember(request.membershipId)}
    />
  );
}

const ITEMS_BY_TOPIC = {
  gaps: GapItem,
  unmetPreferences: PreferenceItem,
  conflicts: ConflictItem,
  flags: FlagItem,
  membersWithoutTarget: MemberItem,
  leaveRequests: LeaveRequestItem,
};

/** Lists and explains `preview[topic]`. */
export function DetailsSheet({ topic, preview, onOpenMember, onDismiss }) {
  const { t } = useTranslation();
  const Item = ITEMS_BY_TOPIC[topic];

  return (
    <Sheet
      title={t(`autoFill.${topic}.title`)}
      subtitle={t(`autoFill.${topic}.explanation`, { maxHours: MAX_WEEKLY_HOURS_WITHOUT_TARGET })}
      onDismiss={onDismiss}
    >
      <View style={styles.list}>
        <CollapsibleList
          items={preview[topic]}
          getKey={(_, index) => index}
          renderItem={(item) => <Item item={item} preview={preview} onOpenMember={onOpenMember} />}
          separator={<Divider bold horizontalInset />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
});
