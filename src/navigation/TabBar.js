import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useAppTheme } from '../components';
import { radius, spacing } from '../constants/theme';

function Tab({ label, icon, isSelected, onPress }) {
  const { colors, tones } = useAppTheme();
  const color = isSelected ? tones.pink.foreground : colors.textSecondary;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: tones.pink.background }]}>
        <Icon name={icon} color={color} />
      </View>
      <Text variant="tab" numberOfLines={1} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors, shadow } = useAppTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    // The tab's stack listens for this event, and returns to its root on a second press.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, boxShadow: shadow },
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.iconName}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderRadius: radius.pill,
  },
});
