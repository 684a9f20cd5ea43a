import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SIZES } from '../../constants/theme';
import { useRequestWarnings } from '../../hooks/requests/useRequestWarnings';
import { useCreateShiftRequest, useShiftRequests } from '../../hooks/requests/shiftRequests';
import { useRetainedItems } from '../../hooks/ui/useRetainedItems';
import { isAwaitingApproval } from '../../scheduling/requests/shiftRequests';
import { showToast } from '../../services/toast';
import { formatLongDate } from '../../utils/format/formatDates';
import { Button, CollapsibleList, ListCard, SectionHeader } from '../common';
import { ShiftRow } from '../myShifts/ShiftRow';

function OpenShiftRow({
  shift: { date, shiftType, publication, missingSkills, isDeleted },
  warnings,
}) {
  const { t } = useTranslation();
  const createRequest = useCreateShiftRequest();
  const { data: requests = [] } = useShiftRequests();
  const isClaimed = requests
    .filter((request) => request.kind === 'claim' && isAwaitingApproval(request))
    .some((claim) => claim.date === date && claim.shift.shiftTypeId === shiftType.id);
  const context = isClaimed ? 'done' : undefined;
  const captions = [
    ...missingSkills.map(({ name }) => t('requests.openShifts.needsSkill', { name })),
    ...warnings.map(({ title }) => title),
  ];

  function handleClaim() {
    createRequest.mutate(
      { kind: 'claim', date, shiftTypeId: shiftType.id },
      { onSuccess: () => showToast({ type: 'success', message: t('requests.openShifts.done') }) },
    );
  }

  return (
    <ShiftRow
      date={date}
      shiftType={shiftType}
      timeZone={publication.snapshot.timeZone}
      caption={captions.join(' · ')}
      subtitleTone={warnings.length > 0 ? 'warning' : 'muted'}
      trailing={
        <Button
          mode="contained-tonal"
          compact
          requiresConnection
          disabled={isDeleted}
          loading={createRequest.isPending}
          accessibilityLabel={t('requests.openShifts.claimLabel', {
            context,
            name: shiftType.name,
            date: formatLongDate(date),
          })}
          onPress={handleClaim}
          style={styles.claimButton}
        >
          {t('requests.openShifts.claim', { context })}
        </Button>
      }
    />
  );
}

/** Gaps in the published cover, each with Claim. A row stays, disabled, once it cannot be claimed. */
export function OpenShiftList({ shifts }) {
  const { t } = useTranslation();
  const listWarnings = useRequestWarnings();
  const listedShifts = useRetainedItems(
    shifts.map((shift) => ({ ...shift, id: `${shift.date} ${shift.shiftType.id}` })),
  );
  if (listedShifts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('requests.openShifts.title')} detail={String(shifts.length)} />
      <ListCard>
        <CollapsibleList
          items={listedShifts}
          getKey={({ id }) => id}
          separator={<Divider bold horizontalInset />}
          renderItem={(shift) => (
            <OpenShiftRow
              shift={shift}
              warnings={listWarnings({ date: shift.date, shiftTypeId: shift.shiftType.id })}
            />
          )}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  claimButton: { minWidth: 2 * SIZES.touchTarget },
});
