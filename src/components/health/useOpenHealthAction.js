import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/RuntimeContext';

const HEALTH_APP_URL = 'x-apple-health://';

/** Returns the `{ label, onPress }` that opens the Health app, where access is changed. */
export function useOpenHealthAction() {
  const { t } = useTranslation();
  const { device } = useServices();
  return { label: t('health.access.open'), onPress: () => device.openUrl(HEALTH_APP_URL) };
}
