import { useEffect, useState } from 'react';

import { useActions } from '../../context/RuntimeContext';

/** Loads the offers and holds the selection. `offers` is null while loading, and empty on failure. */
export function useOffers() {
  const { loadOffers } = useActions();
  const [offers, setOffers] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  useEffect(() => {
    if (offers === null) loadOffers().then(setOffers);
  }, [loadOffers, offers]);

  return {
    offers,
    selectedOffer: offers?.[selectedIndex],
    selectOffer: (offer) => setSelectedIndex(offers.indexOf(offer)),
    reloadOffers: () => setOffers(null),
  };
}
