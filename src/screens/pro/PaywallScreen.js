import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PurchaseSheet } from './PurchaseSheet';
import { SubscriberSheet } from './SubscriberSheet';
import { useActions, useAppStore } from '../../context/RuntimeContext';
import { useHaptics } from '../../hooks/useHaptics';
import { selectIsPro } from '../../store/selectors';

/**
 * Opens on the example of the route's optional `featureId`. It closes itself when Pro begins, whether
 * by a purchase, a restore or a later approval.
 */
export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showToast } = useActions();
  const playPulse = useHaptics();
  const isFocused = useIsFocused();
  const isPro = useAppStore(selectIsPro);
  const [wasProOnOpen] = useState(isPro);
  // While Privacy is open above this sheet, `goBack` would close Privacy instead.
  const shouldClose = isPro && !wasProOnOpen && isFocused;

  const handlePurchaseSuccess = useEffectEvent(() => {
    playPulse();
    navigation.goBack();
    showToast({ message: t('pro.welcome') });
  });

  useEffect(() => {
    if (shouldClose) handlePurchaseSuccess();
  }, [shouldClose]);

  return isPro && wasProOnOpen ? (
    <SubscriberSheet />
  ) : (
    <PurchaseSheet featureId={route.params?.featureId} />
  );
}
