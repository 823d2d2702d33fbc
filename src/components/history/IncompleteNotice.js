import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { Notice } from '../common/Notice';

export function IncompleteNotice({ targetSec }) {
  const { t } = useTranslation();
  const { formatCompletionThreshold } = useFormatters();
  const threshold = formatCompletionThreshold(targetSec);
  return <Notice message={t('history.incompleteNotice', { threshold })} />;
}
