import { View } from 'react-native';

import { Text } from '../common/Text';

/** Shows the name of a chart's value axis. VoiceOver reads that `caption` and the `summaryItems`. */
export function ChartFigure({ caption, summaryItems, children }) {
  return (
    <View accessible role="img" aria-label={[caption, ...summaryItems].join('. ')}>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
      {children}
    </View>
  );
}
