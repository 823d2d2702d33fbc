import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { shapes, spacing } from '../../styles/layout';

/** A raised surface. With `onPress` and `label` the whole card is one control. */
export function Card({ style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: colors.card, boxShadow: colors.cardShadow }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...shapes.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
