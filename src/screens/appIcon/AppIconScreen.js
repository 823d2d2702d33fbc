import { useTranslation } from 'react-i18next';

import { AppIconChoice } from '../../components/appIcon/AppIconChoice';
import { AppIconPreview } from '../../components/appIcon/AppIconPreview';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SyncFailureNotice } from '../../components/common/SyncFailureNotice';
import { useAppStore } from '../../context/RuntimeContext';
import { ICON_IDS } from '../../domain/preferences';
import { selectIsPro } from '../../store/selectors';

export function AppIconScreen() {
  const { t } = useTranslation();
  const isPro = useAppStore(selectIsPro);
  return (
    <Screen kind="stack" title={t('appIcon.title')}>
      <AppIconPreview />
      <SyncFailureNotice syncName="appIcon" message={t('appIcon.changeFailed')} />
      <ListGroup footnote={!isPro && t('appIcon.proFootnote')}>
        {ICON_IDS.map((iconId) => (
          <AppIconChoice key={iconId} iconId={iconId} />
        ))}
      </ListGroup>
    </Screen>
  );
}
