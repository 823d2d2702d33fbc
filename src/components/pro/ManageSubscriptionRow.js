import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/RuntimeContext';
import { ListRow } from '../common/ListRow';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListRow
      icon="card"
      title={t('pro.manage')}
      onPress={() => device.openUrl(SUBSCRIPTIONS_URL)}
    />
  );
}
