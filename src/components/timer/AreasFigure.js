import { useTranslation } from 'react-i18next';

import { AREA_COUNT } from '../../domain/areas';
import { Figure } from '../common/Figure';

export function AreasFigure({ areasDone }) {
  const { t } = useTranslation();
  return (
    <Figure
      value={t('common.fraction', { part: areasDone, total: AREA_COUNT })}
      caption={t('sessionComplete.areas')}
      label={t('common.areasDone', { done: areasDone, total: AREA_COUNT })}
    />
  );
}
