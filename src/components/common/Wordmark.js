import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from './Text';
import { SparkleShape } from '../artwork/SparkleShape';

export function Wordmark({ size = 28, style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.wordmark, style]}>
      {/* The figure variant keeps Nunito in every language. */}
      <Text role="heading" variant="figure" color="accentText" allowFontScaling={false} size={size}>
        {t('common.appName')}
      </Text>
      <Svg aria-hidden width={size * 0.46} height={size * 0.46} viewBox="0 0 20 20">
        <SparkleShape x={10} y={10} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row' },
});
