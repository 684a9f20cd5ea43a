import { useNavigation } from '@react-navigation/native';

import { useStableCallback } from '../../../hooks/ui/useStableCallback';
import { CONFLICT_CODES } from '../../../scheduling/rules/conflictRules';
import { FindCoverSheet } from '../../findCover/FindCoverSheet';
import { ShareRosterSheet } from '../../share/ShareRosterSheet';
import { AssignSheet } from '../assign/AssignSheet';
import { ClearDialog } from './ClearDialog';
import { CopyWeekSheet } from './CopyWeekSheet';
import { DeleteRosterDialog } from './DeleteRosterDialog';
import { DiscardDialog } from './DiscardDialog';
import { GapMenu } from './GapMenu';
import { MemberMenu } from './MemberMenu';
import { NoShiftTypesDialog } from './NoShiftTypesDialog';
import { RosterListSheet } from './RosterListSheet';

const CODES_EXPLAINED_IN_SHEET = [CONFLICT_CODES.doubleBooking, CONFLICT_CODES.leave];

// While a sheet is open, another manager can delete its roster or link its member to another.
function hasCell(context, { membershipId, date }) {
  return context.membersById.has(membershipId) && context.dates.includes(date);
}

/**
 * Draws a roster screen's one open sheet or dialog. `overlay` is null or `{ kind, ...details }`, and
 * `dates` are those in view. Only the sheets that list rosters need `rosterList` and `week`.
 */
export function RosterOverlay({
  overlay,
  rosterList,
  week,
  dates = week.dates,
  context,
  onChange,
  onMove,
}) {
  const navigation = useNavigation();
  const onDismiss = () => onChange(null);

  // The response can arrive after the manager has moved on, and must not interrupt them then.
  const handleEditError = useStableCallback((error, change) => {
    const isCellInView = !overlay && navigation.isFocused() && dates.includes(change.date);
    const reopensSheet = isCellInView && CODES_EXPLAINED_IN_SHEET.includes(error.code);
    if (reopensSheet) onChange({ kind: 'assign', cell: change });
    return reopensSheet;
  });

  if (!overlay) return null;
  const { kind, ...details } = overlay;

  if (kind === 'rosterList') {
    const handleDelete = (roster) => onChange({ kind: 'deleteRoster', roster });
    return (
      <RosterListSheet
        rosterList={rosterList}
        week={week}
        onDelete={handleDelete}
        onDismiss={onDismiss}
      />
    );
  }
  if (kind === 'deleteRoster') return <DeleteRosterDialog {...details} onDismiss={onDismiss} />;
  if (!context) return null;

  const props = { ...details, context, onDismiss };
  const handleFindCover = (slot) => onChange({ kind: 'findCover', slot });
  function handleMove(cell) {
    onDismiss();
    onMove(cell);
  }

  switch (kind) {
    case 'assign':
      if (!hasCell(context, details.cell)) return null;
      return (
        <AssignSheet
          {...props}
          onFindCover={handleFindCover}
          onMove={handleMove}
          onError={handleEditError}
        />
      );
    case 'gaps':
      return <GapMenu {...props} onFindCover={handleFindCover} />;
    case 'findCover':
      if (!context.dates.includes(details.slot.date)) return null;
      return <FindCoverSheet {...props} />;
    case 'member':
      return (
        <MemberMenu
          {...props}
          dates={dates}
          onClear={() => onChange({ ...details, kind: 'clear', scope: 'row', dates })}
        />
      );
    case 'copyWeek':
      return <CopyWeekSheet {...props} rosterList={rosterList} />;
    case 'clear':
      return <ClearDialog {...props} />;
    case 'discard':
      return <DiscardDialog {...props} />;
    case 'share':
      return <ShareRosterSheet {...details} onDismiss={onDismiss} />;
    case 'noShiftTypes':
      return <NoShiftTypesDialog onDismiss={onDismiss} />;
    default:
      throw new Error(`Unknown overlay kind: ${kind}`);
  }
}
