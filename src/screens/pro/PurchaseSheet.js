import { useTranslation } from 'react-i18next';

import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ExampleCard } from '../../components/pro/ExampleCard';
import { OfferPicker } from '../../components/pro/OfferPicker';
import { PaywallTerms } from '../../components/pro/PaywallTerms';
import { ProBenefits } from '../../components/pro/ProBenefits';

export function PurchaseSheet({ featureId }) {
  const { t } = useTranslation();
  const { offers, selectedOffer, selectOffer, reloadOffers } = useOffers();
  const { activeRequest, notice, startPurchase, startRestore } = useCheckout();
  const isBusy = activeRequest !== null;

  function getButtonLabel() {
    if (isBusy) return t(`pro.${activeRequest}.inProgress`);
    if (!selectedOffer) return t('pro.subscribe');
    return t(`pro.periods.${selectedOffer.period}.subscribe`, {
      price: selectedOffer.displayPrice,
    });
  }

  return (
    <Screen
      kind="sheet"
      title={t('pro.name')}
      footer={
        <>
          {notice && <Notice {...notice} />}
          <OfferPicker
            offers={offers}
            selectedOffer={selectedOffer}
            isDisabled={isBusy}
            onSelect={selectOffer}
            onRetry={reloadOffers}
          />
          <Button
            label={getButtonLabel()}
            isLoading={isBusy}
            isDisabled={!selectedOffer}
            onPress={() => startPurchase(selectedOffer.id)}
          />
          <PaywallTerms isRestoreDisabled={isBusy} onRestore={startRestore} />
        </>
      }
    >
      <ExampleCard initialFeatureId={featureId} />
      <ProBenefits />
    </Screen>
  );
}
