import { useTranslation } from 'react-i18next';

import { Background } from '../../components/common/Background';
import { EmptyState } from '../../components/common/EmptyState';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Background>
      <EmptyState
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ icon: 'refresh', label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Background>
  );
}
