import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { useCreateShiftRequest } from '../../hooks/useShiftRequests';
import { showToast } from '../../services/toast';
import { formatLongDate } from '../../utils/formatDates';
import { Button, ListCard, SectionHeader } from '../common';
import { ShiftRow } from '../myShifts/ShiftRow';
import { CollapsibleList } from '../review/CollapsibleList';

function OpenShiftRow({ shift: { date, shiftType, publication } }) {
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
  if (shifts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('requests.openShifts.title')} detail={String(shifts.length)} />
      <ListCard>
        <CollapsibleList
          items={shifts}
          getKey={({ date, shiftType }) => `${date} ${shiftType.id}`}
          separator={<Divider bold horizontalInset />}
          renderItem={(shift) => <OpenShiftRow shift={shift} />}
        />
      </ListCard>
    </>
  );
}
