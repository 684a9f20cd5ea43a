import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { createExportSource, getFileName } from '../../services/rosterExport/exportSource';
import { buildMonthHtml } from '../../services/rosterExport/monthHtml';
import { buildRosterHtml } from '../../services/rosterExport/rosterHtml';
import { buildRosterText } from '../../services/rosterExport/rosterText';
import { useServices } from '../../services/ServicesContext';
import { formatDateRange } from '../../utils/format/formatDates';
import { SegmentedControl, Sheet, ToneText } from '../common';
import { ExportFormatList } from './ExportFormatList';

/** Shares a publication of the selected team, whole or one week of it. It works offline. */
export function ShareRosterSheet({ publication, onDismiss }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { name: teamName, role } = useSelectedTeam();
  const timeFormat = useTimeFormat();
  const [weekIndex, setWeekIndex] = useState(null);
  const source = useMemo(
    () => createExportSource({ publication, teamName, timeFormat, weekIndex }),
    [publication, teamName, timeFormat, weekIndex],
  );
  const range = formatDateRange(source.dates[0], source.dates.at(-1));
  const weekOptions = Array.from({ length: publication.snapshot.weeks }, (_, index) => ({
    value: index,
    label: t('share.week', { number: index + 1 }),
  }));
  const hasSeveralWeeks = weekOptions.length > 1;

  const shareText = () => sharing.shareText(buildRosterText(source));
  const shareWeeks = () =>
    sharing.sharePdf({ fileName: getFileName(source, '.pdf'), html: buildRosterHtml(source) });

  function shareMonth() {
    const wholeSource = createExportSource({ publication, teamName, timeFormat });
    const fileName = getFileName(wholeSource, '_month.pdf');
    return sharing.sharePdf({ fileName, html: buildMonthHtml(wholeSource) });
  }

  const formats = [
    { id: 'text', icon: 'message-text-outline', colour: 'sky', shareContent: shareText },
    { id: 'pdf', icon: 'printer-outline', colour: 'coral', shareContent: shareWeeks },
    hasSeveralWeeks && {
      id: 'month',
      icon: 'calendar-month-outline',
      colour: 'green',
      shareContent: shareMonth,
    },
  ]
    .filter(Boolean)
    .map((format) => ({
      ...format,
      title: t(`share.formats.${format.id}.title`),
      hint: t(`share.formats.${format.id}.hint`),
    }));

  return (
    <Sheet
      title={t('share.title')}
      subtitle={t('share.subtitle', { range, version: publication.version })}
      onDismiss={onDismiss}
    >
      {hasSeveralWeeks && (
        <SegmentedControl
          label={t('share.period')}
          options={[{ value: null, label: t('share.allWeeks') }, ...weekOptions]}
          value={weekIndex}
          onValueChange={setWeekIndex}
        />
      )}
      <ExportFormatList formats={formats} onShared={onDismiss} />
      {role === 'manager' && <ToneText>{t('share.payrollHint')}</ToneText>}
    </Sheet>
  );
}
