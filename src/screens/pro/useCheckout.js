import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useAppStore } from '../../context/RuntimeContext';
import { isPurchasePending } from '../../domain/entitlement';
import { useAnnouncement } from '../../hooks/useAnnouncement';

// A successful request has no notice, because the Paywall closes.
const NOTICE_PROPS_BY_STATUS = {
  pending: { tone: 'accent', icon: 'hourglass' },
  cancelled: { tone: 'accent' },
  notFound: { tone: 'accent' },
  failed: { tone: 'danger' },
};

function createNotice(requestName, status, t) {
  const noticeProps = NOTICE_PROPS_BY_STATUS[status];
  return noticeProps ? { ...noticeProps, message: t(`pro.${requestName}.${status}`) } : null;
}

/**
 * Runs purchases and restores. `activeRequest` is 'purchase', 'restore' or null, and `notice`
 * holds the Notice props for the last unsuccessful request.
 */
export function useCheckout() {
  const { t } = useTranslation();
  const { purchaseProduct, restorePurchases } = useActions();
  const [activeRequest, setActiveRequest] = useState(null);
  const isPending = useAppStore((state) => isPurchasePending(state.installation, state.nowMs));
  const [notice, setNotice] = useState(isPending ? createNotice('purchase', 'pending', t) : null);
  // Notice does not announce the 'accent' tone.
  useAnnouncement(notice?.tone === 'accent' ? notice.message : null);

  async function runRequest(requestName, sendRequest) {
    setNotice(null);
    setActiveRequest(requestName);
    const status = await sendRequest();
    setActiveRequest(null);
    setNotice(createNotice(requestName, status, t));
  }

  return {
    activeRequest,
    notice,
    startPurchase: (productId) => runRequest('purchase', () => purchaseProduct(productId)),
    startRestore: () => runRequest('restore', restorePurchases),
  };
}
