import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { formatDateRange } from '../../../utils/format/formatDates';
import { Button, IconButton, OptionCard, Sheet } from '../../common';
import { RosterStatusPill } from '../RosterStatusPill';
import { OlderRostersButton } from './OlderRostersButton';

function RosterOption({ roster, isSelected, onSelect, onDelete }) {
  const { t } = useTranslation();
  const { startDate, endDate, weeks, status, version } = roster;
  const range = formatDateRange(startDate, endDate);
  const isDeletable = version === 0;
  const details = [
    t('roster.list.weeks', { count: weeks }),
    status === 'draft' && version > 0 && t('roster.status.staffSee', { version }),
  ];
  return (
    <View style={styles.row}>
      <OptionCard
        selected={isSelected}
        title={range}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <View style={isDeletable && styles.statusBesideButton}>
            <RosterStatusPill status={status} version={version} />
          </View>
        }
        onPress={onSelect}
      />
      {isDeletable && (
        <View style={styles.deleteButton}>
          <IconButton
            icon="trash-can-outline"
            label={t('roster.list.deleteLabel', { range })}
            requiresConnection
            onPress={onDelete}
          />
        </View>
      )}
    </View>
  );
}

/**
 * Lists the rosters of `useRosterList`, newest first. One that was never published can be deleted.
 */
export function RosterListSheet({ rosterList, week, onDelete, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, startDate } = rosterList;
  const rosters = query.data.filter(({ endDate }) => endDate >= startDate);

  function handleSelect(roster) {
    onDismiss();
    week.selectRoster(roster);
  }

  function handleNewRoster() {
    onDismiss();
    navigation.navigate('NewRoster');
  }

  return (
    <Sheet
      title={t('roster.list.title')}
      onDismiss={onDismiss}
      footer={
        <Button icon="plus" requiresConnection onPress={handleNewRoster}>
          {t('roster.newRoster')}
        </Button>
      }
    >
      <View style={styles.list}>
        {rosters.reverse().map((roster) => (
          <RosterOption
            key={roster.id}
            roster={roster}
            isSelected={roster === week.roster}
            onSelect={() => handleSelect(roster)}
            onDelete={() => onDelete(roster)}
          />
        ))}
      </View>
      <OlderRostersButton rosterList={rosterList} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { justifyContent: 'center' },
  // The button lies over the card, not inside it, so that a screen reader can reach both.
  deleteButton: { position: 'absolute', right: SPACING.xs },
  statusBesideButton: { marginRight: SIZES.touchTarget - SPACING.sm },
});
