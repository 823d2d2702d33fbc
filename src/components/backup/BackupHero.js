import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/layout';
import { BackupArtwork } from '../artwork/BackupArtwork';
import { FadeIn } from '../common/FadeIn';
import { Text } from '../common/Text';

const MIN_ARTWORK_SIZE = 64;
const MAX_ARTWORK_SIZE = 208;

/** A headline below artwork that takes the height that the rest of the screen leaves, if any. */
export function BackupHero({ emblem, mood, title, message }) {
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <View style={styles.hero}>
      <View onLayout={handleLayout} style={styles.artworkFrame}>
        {height >= MIN_ARTWORK_SIZE && (
          <FadeIn style={styles.artwork}>
            <BackupArtwork emblem={emblem} mood={mood} size={height} />
          </FadeIn>
        )}
      </View>
      <Text role="heading" variant="title" isCentered size={24} style={styles.title}>
        {title}
      </Text>
      {message && (
        <Text variant="secondary" color="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
  artworkFrame: { flexGrow: 1, maxHeight: MAX_ARTWORK_SIZE, alignItems: 'center' },
  // Absolute, so that the artwork does not prevent its frame from shrinking.
  artwork: { position: 'absolute' },
  title: { marginTop: spacing.xs },
  message: { marginBottom: spacing.xs },
});
