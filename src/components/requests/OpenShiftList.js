import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SIZES } from '../../constants/theme';
import { useRestWarningLookup } from '../../hooks/requests/useRestWarningLookup';
import { useCreateShiftRequest } from '../../hooks/requests/shiftRequests';
import { showToast } from '../../services/toast';
import { formatLongDate } from '../../utils/format/formatDates';
import { Button, CollapsibleList, ListCard, SectionHeader } from '../common';
import { ShiftRow } from '../myShifts/ShiftRow';

function OpenShiftRow({ shift: { date, shiftType, publication }, warning }) {
  const { t } = useTranslation();
  const createRequest = useCreateShiftRequest();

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
      caption={warning?.title}
      subtitleTone={warning ? 'warning' : 'muted'}
      trailing={
        <Button
          mode="contained-tonal"
          compact
          requiresConnection
          loading={createRequest.isPending}
          accessibilityLabel={t('requests.openShifts.claimLabel', {
            name: shiftType.name,
            date: formatLongDate(date),
          })}
          onPress={handleClaim}
          style={styles.claimButton}
        >
          {t('requests.openShifts.claim')}
        </Button>
      }
    />
  );
}

/** Gaps in the published cover, each with Claim. Renders nothing without any. */
export function OpenShiftList({ shifts }) {
  const { t } = useTranslation();
  const findRestWarning = useRestWarningLookup();
  if (shifts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('requests.openShifts.title')} detail={String(shifts.length)} />
      <ListCard>
        <CollapsibleList
          items={shifts}
          getKey={({ date, shiftType }) => `${date} ${shiftType.id}`}
          separator={<Divider bold horizontalInset />}
          renderItem={(shift) => <OpenShiftRow shift={shift} warning={findRestWarning(shift)} />}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  claimButton: { minWidth: 1.5 * SIZES.button },
});
