import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '../../context/RuntimeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

// A successful request has no notice, because the Paywall closes.
const NOTICE_PROPS_BY_STATUS = {
  pending: { tone: 'accent', icon: 'hourglass' },
  cancelled: { tone: 'accent' },
  notFound: { tone: 'accent' },
  failed: { tone: 'danger' },
};

/**
 * Runs purchases and restores. `activeRequest` is 'purchase', 'restore' or null, and `notice`
 * holds the Notice props for the last unsuccessful request.
 */
export function useCheckout() {
  const { t } = useTranslation();
  const { purchaseProduct, restorePurchases } = useActions();
  const [activeRequest, setActiveRequest] = useState(null);
  const [notice, setNotice] = useState(null);
  // Notice does not announce the 'accent' tone.
  useAnnouncement(notice?.tone === 'accent' ? notice.message : null);

  async function runRequest(requestName, sendRequest) {
    setNotice(null);
    setActiveRequest(requestName);
    const status = await sendRequest();
    setActiveRequest(null);
    const noticeProps = NOTICE_PROPS_BY_STATUS[status];
    if (noticeProps) setNotice({ ...noticeProps, message: t(`pro.${requestName}.${status}`) });
  }

  return {
    activeRequest,
    notice,
    startPurchase: (productId) => runRequest('purchase', () => purchaseProduct(productId)),
    startRestore: () => runRequest('restore', restorePurchases),
  };
}
