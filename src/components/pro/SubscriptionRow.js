import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useAppStore } from '../../context/RuntimeContext';
import { getDayIndex } from '../../domain/days';
import { isPastExpiry } from '../../domain/entitlement';
import { getBillingPeriod } from '../../domain/products';
import { ListRow } from '../common/ListRow';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { productId, expiresAt } = useAppStore((state) => state.entitlement);
  const isRenewalDue = useAppStore((state) => isPastExpiry(state.entitlement, state.nowMs));
  const period = getBillingPeriod(productId);
  const paidThrough =
    expiresAt && t('pro.paidThrough', { date: formatDay(getDayIndex(new Date(expiresAt))) });

  return (
    <ListRow
      icon={isRenewalDue ? 'hourglass' : 'checkmark-circle'}
      tone={isRenewalDue ? 'accent' : 'success'}
      title={period ? t(`pro.periods.${period}.plan`) : t('pro.name')}
      subtitle={isRenewalDue ? t('pro.renewalDue') : paidThrough}
    />
  );
}
