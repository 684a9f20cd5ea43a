import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { getCellKey } from '../../scheduling/edits/assignmentChanges';
import { groupMembersBySkill } from '../../scheduling/roster/skillGroups';
import { createGridRowCache, listGridMembers } from '../../scheduling/roster/weekGrid';
import { getShortNames } from '../../scheduling/shifts/labels';
import { ToneText } from '../common';
import { GRID_TEXT_PROPS, NAME_INSET } from './gridLayout';

const GROUP_HEADING_HEIGHT = 20;

const GroupHeading = memo(function GroupHeading({ skill, memberCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = skill?.name ?? t('rosterViews.group.noSkill');
  return (
    <View
      accessible
      role="heading"
      aria-label={t('rosterViews.group.label', { name, count: memberCount })}
      style={[styles.heading, { backgroundColor: colors.surfaceVariant }]}
    >
      <ToneText {...GRID_TEXT_PROPS} variant="labelSmall" style={styles.headingText}>
        {name}
      </ToneText>
    </View>
  );
});

/** Lists rows and group headings with their layout. A team without skills has no heading. */
function listItems(context, dates, rowHeight) {
  const members = listGridMembers(context, dates);
  const names = getShortNames(members);
  const groups = groupMembersBySkill(context, members);
  const hasHeadings = groups.some(({ skill }) => skill);
  const items = [];
  let offset = 0;
  function addItem(item, length) {
    items.push({ ...item, layout: { index: items.length, offset, length } });
    offset += length;
  }
  for (const group of groups) {
    if (hasHeadings) addItem({ key: group.skill?.id ?? 'noSkill', group }, GROUP_HEADING_HEIGHT);
    for (const member of group.members) {
      addItem({ key: member.id, member, name: names.get(member.id) }, rowHeight);
    }
  }
  return items;
}

function getItemLayout(items, index) {
  return items[index].layout;
}

/**
 * A grid's rows for `dates`, grouped by skill. `renderRow` receives the result of `buildGridRow` and
 * the member's short name. Other props go to the `FlatList`.
 */
export function MemberRows({
  context,
  dates,
  proposedAssignments,
  isPublished,
  rowHeight,
  renderRow,
  ...listProps
}) {
  const items = useMemo(() => listItems(context, dates, rowHeight), [context, dates, rowHeight]);
  const getRow = useMemo(() => {
    const proposedCells = proposedAssignments && new Set(proposedAssignments.map(getCellKey));
    return createGridRowCache(dates, { proposedCells, isPublished });
  }, [dates, proposedAssignments, isPublished]);

  // Rows are built here, so that an edit costs nothing for members who are far off screen.
  function renderItem({ item: { group, member, name } }) {
    if (group) return <GroupHeading skill={group.skill} memberCount={group.members.length} />;
    return renderRow(getRow(context, member.id), name);
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      getItemLayout={getItemLayout}
      style={styles.list}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  headingText: { fontWeight: '700' },
  heading: {
    height: GROUP_HEADING_HEIGHT,
    justifyContent: 'center',
    paddingLeft: NAME_INSET,
    paddingRight: SPACING.sm,
  },
});
