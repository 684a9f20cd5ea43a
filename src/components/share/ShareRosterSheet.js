import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useServices } from '../../services/ServicesContext';
import { formatDateRange } from '../../utils/format/formatDates';
import { createExportSource, getFileName } from '../../services/rosterExport/exportSource';
import { buildRosterCsv, buildTotalsCsv } from '../../services/rosterExport/rosterCsv';
import { buildRosterHtml } from '../../services/rosterExport/rosterHtml';
import { buildRosterText } from '../../services/rosterExport/rosterText';
import { ListRow, Note, SegmentedControl, Sheet, ShiftIcon } from '../common';

function shareCsv(sharing, fileName, content) {
  return sharing.shareFile({ fileName, mimeType: 'text/csv', content });
}

const FORMATS = [
  {
    id: 'text',
    icon: 'message-text-outline',
    colour: 'sky',
    shareRoster: (sharing, source) => sharing.shareText(buildRosterText(source)),
  },
  {
    id: 'pdf',
    icon: 'printer-outline',
    colour: 'coral',
    shareRoster: (sharing, source) =>
      sharing.sharePdf({ fileName: getFileName(source, '.pdf'), html: buildRosterHtml(source) }),
  },
  {
    id: 'csv',
    icon: 'table',
    colour: 'green',
    shareRoster: (sharing, source) =>
      shareCsv(sharing, getFileName(source, '.csv'), buildRosterCsv(source)),
  },
  {
    id: 'totals',
    icon: 'sigma',
    colour: 'teal',
    shareRoster: (sharing, source) =>
      shareCsv(sharing, getFileName(source, '_totals.csv'), buildTotalsCsv(source)),
  },
];

/** Shares a publication of the selected team, whole or one week of it. It works offline. */
export function ShareRosterSheet({ publication, onDismiss }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const teamName = useSelectedTeam().name;
  const timeFormat = useTimeFormat();
  const [weekIndex, setWeekIndex] = useState(null);
  const [pendingFormat, setPendingFormat] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => createExportSource({ publication, teamName, timeFormat, weekIndex }),
    [publication, teamName, timeFormat, weekIndex],
  );
  const range = formatDateRange(source.dates[0], source.dates.at(-1));
  const weekOptions = Array.from({ length: publication.snapshot.weeks }, (_, index) => ({
    value: index,
    label: t('share.week', { number: index + 1 }),
  }));

  async function handleShare(format) {
    setPendingFormat(format);
    setHasFailed(false);
    try {
      await format.shareRoster(sharing, source);
      onDismiss();
    } catch {
      setHasFailed(true);
      setPendingFormat(null);
    }
  }

  return (
    <Sheet
      title={t('share.title')}
      subtitle={t('share.subtitle', { range, version: publication.version })}
      onDismiss={onDismiss}
    >
      {weekOptions.length > 1 && (
        <SegmentedControl
          label={t('share.period')}
          options={[{ value: null, label: t('share.allWeeks') }, ...weekOptions]}
          value={weekIndex}
          onValueChange={setWeekIndex}
        />
      )}
      {hasFailed && <Note tone="error" message={t('share.failed')} />}
      <View>
        {FORMATS.map((format) => (
          <ListRow
            key={format.id}
            leading={<ShiftIcon shiftType={{ colour: format.colour }} icon={format.icon} />}
            title={t(`share.formats.${format.id}.title`)}
            subtitle={t(`share.formats.${format.id}.hint`)}
            trailing={format === pendingFormat && <ActivityIndicator />}
            disabled={pendingFormat !== null}
            onPress={() => handleShare(format)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xxs },
});
