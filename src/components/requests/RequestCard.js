import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SIZES, SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { getShortNames } from '../../scheduling/shifts/labels';
import {
  findShiftHolder,
  isRequestPending,
  listTransfers,
} from '../../scheduling/requests/shiftRequests';
import { Card, ListRow, Pill, ShiftIcon, ToneText } from '../common';
import { ShiftRow } from '../myShifts/ShiftRow';
import { RequestActions } from './RequestActions';

const TONES_BY_STATUS = {
  open: 'primary',
  accepted: 'warning',
  approved: 'success',
  completed: 'success',
  declined: 'error',
  withdrawn: 'muted',
  lapsed: 'muted',
};

// The roster of a closed request may have ended, and so be missing from `publications`.
const EMPTY_SNAPSHOT = { members: [], shiftTypes: [], assignments: [] };

function TransferRow({ transfer: { date, shift }, snapshot, holderText }) {
  const team = useSelectedTeam();
  const shiftType = snapshot.shiftTypes.find(({ id }) => id === shift.shiftTypeId);
  return (
    <View style={styles.transfer}>
      <ShiftRow
        date={date}
        shiftType={shift}
        timeZone={snapshot.timeZone ?? team.timeZone}
        leading={shiftType ? <ShiftIcon shiftType={shiftType} /> : <ShiftIcon icon="history" />}
        style={styles.shiftRow}
      />
      {holderText && (
        <ToneText tone="neutral" style={styles.holder}>
          {holderText}
        </ToneText>
      )}
    </View>
  );
}

/** A request's status, each of its shifts with who holds it now, and the user's actions. */
export function RequestCard({ request, publications }) {
  const { t } = useTranslation();
  const { membershipId, role } = useSelectedTeam();
  const { kind, status, requester, colleague } = request;
  const snapshot =
    publications.find(({ rosterId }) => rosterId === request.rosterId)?.snapshot ?? EMPTY_SNAPSHOT;
  const shortNames = getShortNames(snapshot.members);

  function getName({ id, displayName }) {
    return id === membershipId ? t('requests.you') : (shortNames.get(id) ?? displayName);
  }

  function getTitleContext() {
    if (requester.id === membershipId) return 'own';
    return status === 'accepted' || status === 'approved' ? 'agreed' : undefined;
  }

  function describeProgress() {
    if (status === 'open') {
      return colleague
        ? t('requests.progress.awaitingAnswer', { name: getName(colleague) })
        : t('requests.progress.awaitingTaker');
    }
    if (status === 'accepted') return t(`requests.progress.awaitingApproval.${role}`);
    if (status === 'approved') return t('requests.progress.awaitingPublish');
    return status === 'lapsed' ? t('requests.progress.lapsed') : null;
  }

  function describeHolder(transfer) {
    const holder = findShiftHolder(request, transfer, snapshot.assignments);
    const holderText = holder && t('requests.holder.heldBy', { name: getName(holder) });
    if (!isRequestPending(request) || !transfer.recipient) return holderText;
    return t(status === 'approved' ? 'requests.holder.willGoTo' : 'requests.holder.wouldGoTo', {
      holder: holderText ?? t('requests.holder.gap'),
      name: getName(transfer.recipient),
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`requests.kinds.${kind}`, {
          context: getTitleContext(),
          requester: getName(requester),
          colleague: colleague && getName(colleague),
        })}
        subtitle={describeProgress()}
        trailing={<Pill tone={TONES_BY_STATUS[status]} label={t(`requests.statuses.${status}`)} />}
      />
      <Divider bold horizontalInset style={styles.divider} />
      {listTransfers(request).map((transfer, index) => (
        <TransferRow
          key={index}
          transfer={transfer}
          snapshot={snapshot}
          holderText={describeHolder(transfer)}
        />
      ))}
      <RequestActions request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: SPACING.xxs, paddingBottom: SPACING.sm },
  divider: { marginBottom: SPACING.xs },
  transfer: { gap: SPACING.xxs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  shiftRow: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  holder: { marginLeft: SIZES.chip + SPACING.md },
});
