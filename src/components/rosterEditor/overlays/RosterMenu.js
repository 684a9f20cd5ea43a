import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBulkEdit } from '../../../hooks/rosterEditor/useBulkEdit';
import { usePublication } from '../../../hooks/review/publications';
import { planCopyPreviousWeek } from '../../../scheduling/edits/bulkActions';
import { hasAssignments } from '../../../scheduling/roster/rosterContext';
import { OverflowMenu } from '../../common';

/** `dates` is the week on screen, or null if there is none. */
export function RosterMenu({ context, dates, onOpenOverlay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roster } = context;
  const applyPlan = useBulkEdit(roster.id);
  const { data: publication } = usePublication(roster.publicationId);
  const wasPublished = roster.version > 0;

  const items = [
    dates && {
      icon: 'content-copy',
      title: t('roster.actions.copyWeek'),
      requiresConnection: true,
      onPress: () => applyPlan('copy', planCopyPreviousWeek(context, dates)),
    },
    dates && {
      icon: 'calendar-arrow-left',
      title: t('shift.copy.action'),
      requiresConnection: true,
      onPress: () => onOpenOverlay({ kind: 'copyWeek', dates }),
    },
    dates && {
      icon: 'eraser',
      title: t('roster.clear.week'),
      requiresConnection: true,
      disabled: !hasAssignments(context, dates),
      onPress: () => onOpenOverlay({ kind: 'clear', scope: 'week', dates }),
    },
    {
      icon: 'calendar-plus',
      title: t('roster.newRoster'),
      requiresConnection: true,
      onPress: () => navigation.navigate('NewRoster'),
    },
    {
      icon: 'inbox-outline',
      title: t('inbox.title'),
      onPress: () => navigation.navigate('Requests'),
    },
    wasPublished && {
      icon: 'share-variant-outline',
      title: t('roster.actions.share'),
      disabled: !publication,
      onPress: () => onOpenOverlay({ kind: 'share', publication }),
    },
    wasPublished &&
      roster.status === 'draft' && {
        icon: 'backup-restore',
        title: t('roster.discard.action'),
        destructive: true,
        requiresConnection: true,
        disabled: !publication,
        onPress: () => onOpenOverlay({ kind: 'discard', publication }),
      },
    !wasPublished && {
      icon: 'trash-can-outline',
      title: t('roster.list.delete'),
      destructive: true,
      requiresConnection: true,
      onPress: () => onOpenOverlay({ kind: 'deleteRoster', roster }),
    },
  ];

  return <OverflowMenu items={items} />;
}
