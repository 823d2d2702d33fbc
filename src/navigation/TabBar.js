import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useTheme } from '../context/ThemeContext';
import { shapes, spacing } from '../styles/layout';

const TAB_ICONS = {
  Home: 'home',
  History: 'calendar',
  Stats: 'stats-chart',
  Achievements: 'trophy',
  Care: 'medkit',
};

function TabButton({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const title = t(`tabs.${routeName}`);
  const icon = TAB_ICONS[routeName];

  return (
    // `role` stays 'button', because iOS has no accessibility trait for 'tab'.
    <Touchable
      label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      isRepeatable
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={25}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
      <Text
        variant="caption"
        color={isSelected ? 'accentText' : 'secondaryText'}
        isBold={isSelected}
        allowFontScaling={false}
        numberOfLines={1}
        size={10.5}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, boxShadow: colors.cardShadow },
        { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) },
      ]}
    >
      {state.routes.map((route, routeIndex) => (
        <TabButton
          key={route.key}
          routeName={route.name}
          isSelected={routeIndex === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shapes.card,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexDirection: 'row',
  },
  // A tab is at least as wide as its label, and the tabs share the remaining width.
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    minHeight: 54,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
});
