import { useTranslation } from 'react-i18next';

import { isRequestPending } from '../../scheduling/requests/shiftRequests';
import { getShortNames } from '../../scheduling/shifts/labels';
import { getLocalDateTime } from '../../utils/time/timeZones';
import { useLatestPublications } from '../review/publications';
import { useSelectedTeam } from '../teams/selectedTeam';
import { useTeamToday } from '../time/useTeamToday';
import { useTimeFormat } from '../time/useTimeFormat';

// The roster of a closed request may have ended, and so have no current publication.
const EMPTY_SNAPSHOT = { members: [], shiftTypes: [] };

/** The latest published snapshot of the roster that a request belongs to. */
export function useRequestSnapshot(rosterId) {
  const { data: publications = [] } = useLatestPublications();
  return publications.find((item) => item.rosterId === rosterId)?.snapshot ?? EMPTY_SNAPSHOT;
}

/** Describes the requests of one roster from the user's point of view. */
export function useRequestText(rosterId) {
  const { t } = useTranslation();
  const { membershipId, role, timeZone } = useSelectedTeam();
  const today = useTeamToday();
  const { formatInstant, formatTime } = useTimeFormat();
  const shortNames = getShortNames(useRequestSnapshot(rosterId).members);
  const getOwnContext = (member) => (member?.id === membershipId ? 'own' : undefined);

  /** `ownKey` translates the user's own name: "you" within a sentence, or "You" at its start. */
  function getName(member, ownKey = 'requests.you') {
    if (!member) return undefined;
    if (member.id === membershipId) return t(ownKey);
    return shortNames.get(member.id) ?? member.displayName;
  }

  function describeTitle({ kind, status, requester, colleague }) {
    return t(`requests.kinds.${kind}`, {
      context: getOwnContext(requester) ?? (status === 'accepted' ? 'agreed' : undefined),
      requester: getName(requester),
      colleague: getName(colleague),
    });
  }

  function describeInstant(instant) {
    const { date, time } = getLocalDateTime(instant, timeZone);
    return date === today
      ? t('requests.progress.today', { time: formatTime(time) })
      : formatInstant(instant, timeZone);
  }

  function describeLapse({ lapseReason = 'unknown', lapseMember }) {
    return t(`requests.lapseReasons.${lapseReason}`, {
      context: getOwnContext(lapseMember),
      name: getName(lapseMember),
    });
  }

  function describeProgress(request) {
    const { kind, status, colleague, isNobodyFree, updatedAt } = request;
    if (status === 'lapsed') return describeLapse(request);
    if (!isRequestPending(request)) return null;
    if (status === 'accepted') {
      return role === 'manager'
        ? t('requests.progress.agreed', { context: kind, time: describeInstant(updatedAt) })
        : t('requests.progress.awaitingApproval');
    }
    if (colleague) return t('requests.progress.awaitingAnswer', { name: getName(colleague) });
    return isNobodyFree
      ? t('requests.progress.nobodyFree', { context: role })
      : t('requests.progress.awaitingTaker');
  }

  /** "Ben → Kofi" */
  function describeTransfer({ owner, recipient }) {
    return t('requests.transfer.title', {
      owner: getName(owner, 'requests.transfer.you') ?? t('requests.transfer.openShift'),
      recipient: getName(recipient, 'requests.transfer.you') ?? t('requests.transfer.anyone'),
    });
  }

  /** Says who holds a transfer's shift, or returns null where that is evident or unknown. */
  function describeHolder(request, { owner, recipient, holder }) {
    const name = getName(holder);
    if (isRequestPending(request)) {
      if (owner?.id === membershipId) return t('requests.holder.stillOwn');
      return recipient?.id === membershipId ? t('requests.holder.notOwnYet') : null;
    }
    if (!holder) return owner && request.lapseReason ? t('requests.holder.nobody') : null;
    return t(holder.id === owner?.id ? 'requests.holder.kept' : 'requests.holder.moved', { name });
  }

  return { describeTitle, describeProgress, describeLapse, describeTransfer, describeHolder };
}
