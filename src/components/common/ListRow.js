import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../../styles/layout';

/**
 * A row with an icon disc (or any `leading` element), a title, and an optional subtitle, value and
 * `accessory` element. With `onPress` it is one control, and further props go to its Touchable.
 */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconDisc icon={icon} tone={tone} />,
  title,
  subtitle,
  value,
  accessory,
  onPress,
  hasChevron = Boolean(onPress),
  ...props
}) {
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <Text color={tone === 'danger' ? 'dangerText' : 'text'} isBold>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="secondary" color="secondaryText" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: 2 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
