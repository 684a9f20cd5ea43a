import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useConflictText } from '../../hooks/review/useConflictText';
import { useAutoFillText } from '../../hooks/rosterEditor/useAutoFillText';
import { explainGap, explainUnmetPreference } from '../../scheduling/autoFill/explanations';
import { MAX_WEEKLY_HOURS_WITHOUT_TARGET } from '../../scheduling/autoFill/profiles';
import { formatDate } from '../../utils/format/formatDates';
import { formatMinutesAsHours } from '../../utils/format/formatHours';
import { Avatar, CollapsibleList, ListRow, Sheet, ShiftIcon } from '../common';
import { findSettingRoute } from '../review/ConflictRow';
import { LeaveRequestRow } from '../review/LeaveRequestRow';

const ROUTE_GETTERS_BY_FIX = {
  raiseHours: ({ member }) => ['StaffDetail', { membershipId: member.id }],
  changeLimit: ({ conflict, member }) => findSettingRoute(conflict, member),
  addSkill: ({ skill }) => ['SkillEditor', { skillId: skill.id }],
  addPerson: () => ['AddStaff'],
};

/** Returns the handler that opens the screen on which `fix` is made, if there is one. */
function createFixHandler(fix, onNavigate) {
  const route = ROUTE_GETTERS_BY_FIX[fix.kind]?.(fix);
  return route ? () => onNavigate(...route) : undefined;
}

function GapItem({ item: gap, preview, onNavigate }) {
  const { t } = useTranslation();
  const { describeGap } = useAutoFillText();
  const shiftType = preview.context.shiftTypesById.get(gap.shiftTypeId);
  const explanation = explainGap(preview, gap);

  return (
    <ListRow
      leading={<ShiftIcon shiftType={shiftType} />}
      title={t('autoFill.gaps.shift', {
        date: formatDate(gap.date),
        shift: shiftType.name,
        count: gap.gapCount,
      })}
      subtitle={describeGap(explanation)}
      onPress={createFixHandler(explanation.fix, onNavigate)}
    />
  );
}

function PreferenceItem({ item: preference, preview, onNavigate }) {
  const { t } = useTranslation();
  const { describeUnmetPreference } = useAutoFillText();
  const name = preview.context.membersById.get(preference.membershipId).displayName;
  const explanation = explainUnmetPreference(preview, preference);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={t(`autoFill.unmetPreferences.${preference.kind}`, {
        name,
        date: formatDate(preference.date),
      })}
      subtitle={describeUnmetPreference(explanation)}
      onPress={createFixHandler(explanation.fix, onNavigate)}
    />
  );
}

function ConflictItem({ item: conflict, preview: { context } }) {
  const name = context.membersById.get(conflict.membershipId).displayName;
  const { title, detail } = useConflictText().describeIssue(conflict, name);
  return <ListRow leading={<Avatar name={name} />} title={title} subtitle={detail} />;
}

function HoursItem({ item: { member, assignedMinutes, dueMinutes }, onNavigate }) {
  const { t } = useTranslation();
  const isOver = assignedMinutes > dueMinutes;

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={t(isOver ? 'autoFill.offTargetMembers.over' : 'autoFill.offTargetMembers.under', {
        hours: formatMinutesAsHours(Math.abs(assignedMinutes - dueMinutes)),
        dueHours: formatMinutesAsHours(dueMinutes),
      })}
      onPress={() => onNavigate('StaffDetail', { membershipId: member.id })}
    />
  );
}

function MemberItem({ item: { id, displayName }, onNavigate }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      value={t('autoFill.membersWithoutTarget.setHours')}
      onPress={() => onNavigate('StaffDetail', { membershipId: id })}
    />
  );
}

function LeaveRequestItem({ item: request, preview: { context }, onNavigate }) {
  return (
    <LeaveRequestRow
      request={request}
      memberName={context.membersById.get(request.membershipId).displayName}
      onPress={() => onNavigate('StaffDetail', { membershipId: request.membershipId })}
    />
  );
}

const ITEMS_BY_TOPIC = {
  gaps: GapItem,
  unmetPreferences: PreferenceItem,
  conflicts: ConflictItem,
  offTargetMembers: HoursItem,
  membersWithoutTarget: MemberItem,
  leaveRequests: LeaveRequestItem,
};

/** Lists and explains `preview[topic]`. */
export function DetailsSheet({ topic, preview, onNavigate, onDismiss }) {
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
          renderItem={(item) => <Item item={item} preview={preview} onNavigate={onNavigate} />}
          separator={<Divider bold horizontalInset />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
});
