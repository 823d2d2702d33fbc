import { useTranslation } from 'react-i18next';

import { ListRow } from '../common/ListRow';

/** The row that leads to a PacingEditor. */
export function PacingRow({ pacing, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="options"
      title={t('plan.pacing.title')}
      value={t(`plan.pacing.${pacing}`)}
      onPress={onPress}
    />
  );
}
