import { useTranslation } from 'react-i18next';

import { useRequestText } from '../../hooks/requests/useRequestText';
import { AnswerArea, Pill } from '../common';

const STYLES_BY_STATUS = {
  open: { tone: 'muted', icon: 'undo' },
  accepted: { tone: 'primary', icon: 'timer-sand' },
  completed: { tone: 'success', icon: 'check' },
  declined: { tone: 'error', icon: 'close' },
  withdrawn: { tone: 'muted', icon: 'undo' },
  lapsed: { tone: 'muted', icon: 'clock-remove-outline' },
  unavailable: { tone: 'muted', icon: 'clock-remove-outline' },
};

export function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill {...STYLES_BY_STATUS[status]} label={t(`requests.statuses.${status}`)} />;
}

/** Shows a request's actions, `children`, and then its `outcome` in the same space. */
export function OutcomeArea({ request, outcome, children }) {
  const { t } = useTranslation();
  const { describeLapse } = useRequestText(request.rosterId);
  const status = outcome?.status;
  const answer = status && {
    ...STYLES_BY_STATUS[status],
    label: status === 'lapsed' ? describeLapse(outcome) : t(`requests.statuses.${status}`),
  };
  return <AnswerArea answer={answer}>{children}</AnswerArea>;
}
