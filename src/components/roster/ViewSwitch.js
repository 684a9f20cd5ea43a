import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../common';

const VIEWS = ['week', 'day'];

export function ViewSwitch({ view, onViewChange, style }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('roster.view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`roster.view.${value}`) }))}
      value={view}
      onValueChange={onViewChange}
      style={style}
    />
  );
}
