import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { Avatar, Icon, ListCardItem, ListRow, Pill, SectionHeader, ToneText } from '../common';

const STATUSES = ['pending', 'acknowledged', 'noAccount'];

function getStatus({ hasAccount, acknowledgedAt }) {
  if (!hasAccount) return 'noAccount';
  return acknowledgedAt ? 'acknowledged' : 'pending';
}

/** Those whose shifts changed come first, and within them those who have yet to see it. */
function listSections(t, members) {
  const hasChanges = ({ changedShiftCount }) => changedShiftCount > 0;
  const listMembers = (status) => members.filter((member) => getStatus(member) === status);
  return [
    {
      key: 'changed',
      title: t('acknowledgments.changed'),
      data: ['pending', 'noAccount', 'acknowledged'].flatMap(listMembers).filter(hasChanges),
    },
    ...STATUSES.map((status) => ({
      key: status,
      title: t(`acknowledgments.statuses.${status}`),
      data: listMembers(status).filter((member) => !hasChanges(member)),
    })),
  ].filter(({ data }) => data.length > 0);
}

const AcknowledgmentRow = memo(function AcknowledgmentRow({ member }) {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const { timeZone } = useSelectedTeam();
  const { displayName, acknowledgedAt, changedShiftCount: count } = member;
  const status = getStatus(member);
  const details = [
    count > 0 && t('acknowledgments.changedShifts', { count }),
    count > 0 && status === 'noAccount' && t('acknowledgments.statuses.noAccount'),
    status === 'acknowledged' && formatInstant(acknowledgedAt, timeZone),
  ];
  const indicatorsByStatus = {
    pending: (
      <Pill tone="warning" icon="clock-outline" label={t('acknowledgments.statuses.pending')} />
    ),
    acknowledged: <Icon name="check-circle" tone="success" />,
    noAccount: <Icon name="cellphone-off" />,
  };

  return (
    <ListRow
      accessible
      leading={<Avatar name={displayName} tone={status === 'noAccount' && 'muted'} />}
      title={displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={indicatorsByStatus[status]}
    />
  );
});

/** Staff in sections, below `children`. */
export function AcknowledgmentList({ members, refreshControl, children }) {
  const { t } = useTranslation();

  return (
    <SectionList
      sections={listSections(t, members)}
      keyExtractor={(member) => member.membershipId}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={section.title}
          detail={String(section.data.length)}
          style={styles.sectionHeader}
        />
      )}
      renderItem={({ item, index, section }) => (
        <ListCardItem index={index} count={section.data.length}>
          <AcknowledgmentRow member={item} />
        </ListCardItem>
      )}
      renderSectionFooter={({ section }) =>
        section.key === 'noAccount' && (
          <ToneText style={styles.hint}>{t('acknowledgments.noAccountHint')}</ToneText>
        )
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
  sectionHeader: { marginTop: SPACING.sm, marginBottom: 0 },
  hint: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
