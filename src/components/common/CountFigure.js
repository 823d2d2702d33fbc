import { useTranslation } from 'react-i18next';

import { Figure } from './Figure';
import { useFormatters } from '../../context/LocaleContext';

/** A Figure of `count`, with the plural-aware translation `unitKey` as its caption. */
export function CountFigure({ count, unitKey }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return <Figure value={formatNumber(count)} caption={t(unitKey, { count })} />;
}
