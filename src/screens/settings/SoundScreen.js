import { useTranslation } from 'react-i18next';

import { FlexibleScene } from '../../components/artwork/scenes/FlexibleScene';
import { IntroText } from '../../components/common/IntroText';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { SoundRow } from '../../components/settings/SoundRow';
import { SOUND_IDS } from '../../domain/preferences';

export function SoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="stack" title={t('sounds.title')}>
      <IntroText>{t('sounds.message')}</IntroText>
      <FlexibleScene accessoryIds={['sound']} mood="cheer" />
      <ListGroup footnote={t('sounds.footnote')}>
        {SOUND_IDS.map((soundId) => (
          <SoundRow key={soundId} soundId={soundId} />
        ))}
      </ListGroup>
    </Screen>
  );
}
