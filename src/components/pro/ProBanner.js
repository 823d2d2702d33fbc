import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/RuntimeContext';
import { selectIsPro } from '../../store/selectors';
import { Mascot } from '../artwork/Mascot';
import { Banner } from '../common/Banner';

export function ProBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppStore(selectIsPro);
  return (
    <Banner
      leading={<Mascot mood="cheer" size={52} />}
      title={t('pro.name')}
      subtitle={t(isPro ? 'pro.banner.subscribed' : 'pro.banner.free')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
