import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FlexibleScene } from '../../components/artwork/scenes/FlexibleScene';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { ManageSubscriptionRow } from '../../components/pro/ManageSubscriptionRow';
import { ProBenefits } from '../../components/pro/ProBenefits';
import { SubscriptionRow } from '../../components/pro/SubscriptionRow';

export function SubscriberSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      kind="sheet"
      title={t('pro.subscriberTitle')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <FlexibleScene mood="cheer" accessoryIds={['crown']} />
      <ListGroup>
        <SubscriptionRow />
        <ManageSubscriptionRow />
      </ListGroup>
      <ProBenefits />
    </Screen>
  );
}
