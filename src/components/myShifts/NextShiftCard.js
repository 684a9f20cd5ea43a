import { useTranslation } from 'react-i18next';

import { getShortNames } from '../../scheduling/shifts/labels';
import { formatList } from '../../utils/format/formatNames';
import { Touchable } from '../common';
import { ShiftHero } from './ShiftHero';

const NAMED_COLLEAGUE_COUNT = 3;

/** The shift that is in progress or starts first, with its colleagues and notes. */
export function NextShiftCard({ shift, showsTeam, onPress }) {
  const { t } = useTranslation();
  const { colleagues, note, dayNote, publication, team } = shift;

  function describeColleagues() {
    if (colleagues.length === 0) return t('myShifts.noColleagues');
    const shortNames = getShortNames(publication.snapshot.members);
    // Someone on the last night of the previous roster need not be in this one.
    const names = colleagues.map(({ id, displayName }) => shortNames.get(id) ?? displayName);
    const otherCount = names.length - NAMED_COLLEAGUE_COUNT;
    const listedNames =
      otherCount > 1
        ? [...names.slice(0, NAMED_COLLEAGUE_COUNT), t('myShifts.others', { otherCount })]
        : names;
    return t('myShifts.colleagues', { names: formatList(listedNames) });
  }

  return (
    <Touchable onPress={onPress}>
      <ShiftHero
        shift={shift}
        isNext
        details={[
          showsTeam && { icon: 'briefcase-outline', text: team.name },
          { icon: 'account-multiple-outline', text: describeColleagues() },
          note !== '' && { icon: 'note-text-outline', text: note },
          dayNote !== '' && { icon: 'calendar-text-outline', text: dayNote },
        ]}
      />
    </Touchable>
  );
}
