import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { listSkillNames } from '../../scheduling/members/memberSkills';
import { matchesSearch } from '../../utils/names/nameMatching';
import { Button, EmptyState, ListCardItem, SectionHeader } from '../common';
import { InviteCodeCard } from './InviteCodeCard';
import { LinkSuggestion } from './LinkSuggestion';
import { MemberRow } from './MemberRow';
import { listLeaveRequests } from '../../scheduling/availability/leaveFacts';

/** From this many rows the list has a search field. */
const LONG_LIST_ROW_COUNT = 15;

function SearchField({ value, onChangeText }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  return (
    <Searchbar
      value={value}
      placeholder={t('staff.search')}
      accessibilityLabel={t('staff.search')}
      clearAccessibilityLabel={t('staff.clearSearch')}
      placeholderTextColor={colors.onSurfaceVariant}
      autoCorrect={false}
      onChangeText={onChangeText}
      style={{ backgroundColor: colors.surface, boxShadow: shadows.card }}
      inputStyle={styles.searchInput}
    />
  );
}

/** `onMemberPress` must keep its identity, or every row renders again on each search keystroke. */
export function StaffList({
  team,
  members,
  skills,
  patterns,
  shiftTypes,
  leave,
  refreshControl,
  onMemberPress,
  onAddPress,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isLongList = members.length >= LONG_LIST_ROW_COUNT;
  const isSearching = isLongList && searchText.trim() !== '';

  const requesterIds = new Set(
    listLeaveRequests(leave, members).map(({ membershipId }) => membershipId),
  );
  const visibleMembers = isSearching
    ? members.filter((member) =>
        matchesSearch(
          [member.displayName, ...listSkillNames(member, skills)].join(' '),
          searchText,
        ),
      )
    : members;
  const activeMembers = visibleMembers.filter(({ active }) => active);
  const sections = [
    {
      key: 'active',
      title: t('teams.memberCount', { count: activeMembers.length }),
      data: activeMembers,
    },
    ...['left', 'removed'].map((status) => ({
      key: status,
      title: t(`staff.former.${status}.label`),
      data: visibleMembers.filter((member) => member.status === status),
    })),
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {isLongList && <SearchField value={searchText} onChangeText={setSearchText} />}
          {!isSearching && <InviteCodeCard team={team} />}
          {!isSearching && <LinkSuggestion members={members} />}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} style={styles.sectionHeader} />
      )}
      renderItem={({ item, index, section }) => (
        <ListCardItem index={index} count={section.data.length}>
          <MemberRow
            member={item}
            skills={skills}
            patterns={patterns}
            shiftTypes={shiftTypes}
            hasLeaveRequest={requesterIds.has(item.id)}
            onPress={onMemberPress}
          />
        </ListCardItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="account-search-outline"
          tone="muted"
          title={t('staff.noMatchTitle')}
          message={t('staff.noMatchMessage')}
        />
      }
      ListFooterComponent={
        !isSearching &&
        activeMembers.length === 1 && (
          <EmptyState
            icon="account-multiple-plus-outline"
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
          >
            <Button requiresConnection icon="plus" onPress={onAddPress}>
              {t('staff.addByName')}
            </Button>
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
  sectionHeader: { marginTop: SPACING.sm, marginBottom: 0 },
  searchInput: { minHeight: SIZES.button },
});
