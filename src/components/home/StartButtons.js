import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useWindowSize } from '../../hooks/useWindowSize';
import { shapes, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function StartButtons({ targetSec }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const { isNarrow } = useWindowSize();

  return (
    <View style={styles.row}>
      <Button
        icon="play"
        label={t('common.startBrushing')}
        detail={!isNarrow && `· ${formatDuration(targetSec)}`}
        onPress={() => navigation.navigate('Timer')}
        style={styles.start}
      />
      <Touchable
        label={t('guest.button')}
        onPress={() => navigation.navigate('Guest')}
        style={[styles.guest, { backgroundColor: colors.accentTint }]}
      >
        <Icon name="people" color="accentText" />
        <Text variant="caption" color="accentText" isBold>
          {t('guest.button')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  start: { flex: 1 },
  guest: {
    ...shapes.button,
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
