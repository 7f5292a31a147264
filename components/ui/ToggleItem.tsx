import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { ListItem, type ListItemProps } from './ListItem';

interface ToggleItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'icon' | 'color' | 'isDisabled' | 'aria-label'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The picture of a switch. The pressable around it has the switch role. */
function ToggleIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
    </View>
  );
}

/** A list item that toggles when any part of it is pressed. */
export function ToggleItem({ isOn, onChange, ...itemProps }: ToggleItemProps): ReactNode {
  function toggleValue(): void {
    void selectionAsync();
    onChange(!isOn);
  }
  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleValue}
      trailing={<ToggleIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill },
});
