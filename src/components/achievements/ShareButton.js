import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShareCard } from './ShareCard';
import { useServices } from '../../context/RuntimeContext';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shares the picture and text of `award`, a result of useAward. */
export function ShareButton({ award }) {
  const { t } = useTranslation();
  const { imageSharing } = useServices();
  const cardRef = useRef(null);
  const [status, setStatus] = useState('idle');

  async function shareAward() {
    setStatus('capturing');
    try {
      const fileName = `${t('common.appName')} - ${award.name}.png`;
      const imageUri = await imageSharing.captureView(cardRef, fileName);
      setStatus('idle');
      // Not awaited, because it may never settle, which would leave the button busy.
      imageSharing
        .shareImage({ imageUri, message: award.shareMessage })
        .catch(() => setStatus('failed'));
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <View style={styles.hiddenCard}>
        <ShareCard ref={cardRef} award={award} />
      </View>
      {status === 'failed' && <Notice tone="danger" message={t('achievements.share.failed')} />}
      <Button
        icon="share-outline"
        label={t(status === 'failed' ? 'common.retry' : 'common.share')}
        isLoading={status === 'capturing'}
        onPress={shareAward}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A capture draws only the card and its children, so this parent's clipping does not affect it.
  hiddenCard: { position: 'absolute', left: -1, width: 1, height: 1, overflow: 'hidden' },
});
