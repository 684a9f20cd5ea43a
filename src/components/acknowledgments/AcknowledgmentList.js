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

function AcknowledgmentRow({ member: { displayName, acknowledgedAt }, status }) {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const { timeZone } = useSelectedTeam();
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
      leading={<Avatar name={displayName} tone={status === 'noAccount' ? 'muted' : 'primary'} />}
      title={displayName}
      subtitle={status === 'acknowledged' && formatInstant(acknowledgedAt, timeZone)}
      trailing={indicatorsByStatus[status]}
    />
  );
}

/** Staff in one section for each status, below `children`. */
export function AcknowledgmentList({ members, refreshControl, children }) {
  const { t } = useTranslation();
  const sections = STATUSES.map((status) => ({
    key: status,
    data: members.filter((member) => getStatus(member) === status),
  })).filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={(member) => member.membershipId}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={t(`acknowledgments.statuses.${section.key}`)}
          detail={String(section.data.length)}
          style={styles.sectionHeader}
        />
      )}
      renderItem={({ item, index, section }) => (
        <ListCardItem index={index} count={section.data.length}>
          <AcknowledgmentRow member={item} status={section.key} />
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
