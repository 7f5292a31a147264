import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface ChartFrameProps {
  height: number;
  /** The text that screen readers get in place of the chart. */
  summary: string;
  /** Called with the horizontal position of a touch or drag, and with null when a scroll takes it over. */
  onTouch?: (x: number | null) => void;
  children: (width: number) => ReactNode;
}

/** Measures the width that a chart can use, and reports touches in the chart's coordinates. */
export function ChartFrame({ height, summary, onTouch, children }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void => onTouch?.(nativeEvent.locationX);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={({ nativeEvent }) => {
        // A hidden screen reports a width of 0.
        if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
      }}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderTerminate={() => onTouch?.(null)}
    >
      <View style={[StyleSheet.absoluteFill, styles.canvas]}>{width > 0 && children(width)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // locationX is relative to the touched view, so the frame must be the only one that receives touches.
  canvas: { pointerEvents: 'none' },
});
