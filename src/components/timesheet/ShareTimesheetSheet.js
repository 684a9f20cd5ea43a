import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { formatFileName } from '../../services/rosterExport/exportSource';
import { useServices } from '../../services/ServicesContext';
import { buildPersonCsv, buildShiftCsv } from '../../services/timesheet/timesheetCsv';
import { formatDateRange } from '../../utils/format/formatDates';
import { Sheet } from '../common';
import { ExportFormatList } from '../share/ExportFormatList';

const FILES = [
  { id: 'people', icon: 'account-multiple-outline', colour: 'green', buildCsv: buildPersonCsv },
  { id: 'shifts', icon: 'table', colour: 'teal', buildCsv: buildShiftCsv },
];

export function ShareTimesheetSheet({ timesheet, onDismiss }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const teamName = useSelectedTeam().name;
  const { range } = timesheet;
  const formats = FILES.map(({ id, buildCsv, ...appearance }) => ({
    ...appearance,
    title: t(`timesheet.files.${id}.title`),
    hint: t(`timesheet.files.${id}.hint`),
    shareContent: () =>
      sharing.shareFile({
        fileName: formatFileName(teamName, range, `_${id}.csv`),
        mimeType: 'text/csv',
        content: buildCsv(timesheet),
      }),
  }));

  return (
    <Sheet
      title={t('timesheet.share')}
      subtitle={formatDateRange(range.startDate, range.endDate)}
      onDismiss={onDismiss}
    >
      <ExportFormatList formats={formats} onShared={onDismiss} />
    </Sheet>
  );
}
