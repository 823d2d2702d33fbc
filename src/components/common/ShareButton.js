import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useActions, useServices } from '../../context/RuntimeContext';
import { ThemeProvider } from '../../context/ThemeContext';

/** Shares `message` with a picture of `children`, which it renders out of view in the light theme. */
export function ShareButton({ imageName, message, children, ...buttonProps }) {
  const { t } = useTranslation();
  const { imageSharing } = useServices();
  const { showToast } = useActions();
  const imageRef = useRef(null);
  const [isCapturing, setIsCapturing] = useState(false);

  async function shareImage() {
    setIsCapturing(true);
    try {
      const fileName = `${t('common.appName')} - ${imageName}.png`;
      const imageUri = await imageSharing
        .captureView(imageRef, fileName)
        .finally(() => setIsCapturing(false));
      await imageSharing.shareImage({ imageUri, message });
    } catch {
      showToast({ message: t('common.shareFailed') });
    }
  }

  return (
    <>
      <View aria-hidden style={styles.clip}>
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <ThemeProvider colorScheme="light">
            <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>
          </ThemeProvider>
        </View>
      </View>
      <Button
        icon="share-outline"
        label={t('common.share')}
        isLoading={isCapturing}
        onPress={shareImage}
        {...buttonProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A capture draws only the view and its children, so this parent's clipping does not affect it.
  clip: { position: 'absolute', left: -1, width: 1, height: 1, overflow: 'hidden' },
  image: { position: 'absolute' },
});
