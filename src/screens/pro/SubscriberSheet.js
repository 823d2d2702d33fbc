import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ManageSubscriptionRow } from '../../components/pro/ManageSubscriptionRow';
import { PaywallLayout } from '../../components/pro/PaywallLayout';
import { SubscriptionRow } from '../../components/pro/SubscriptionRow';

export function SubscriberSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PaywallLayout
      title={t('pro.subscriberTitle')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ListGroup>
        <SubscriptionRow />
        <ManageSubscriptionRow />
      </ListGroup>
    </PaywallLayout>
  );
}
