import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { onPaper, radius, TOUCH } from '@/theme';
import { pointOn } from '@/tiling/edges';
import type { PixelRect } from '@/tiling/rect';

/** From the touch target to the ring. */
const GAP = 10;

interface Props {
  marks: PixelRect[];
  action: string;
  color: string;
  toScreen: (mark: PixelRect) => PixelRect;
  onPress: (mark: PixelRect) => void;
}

export function MarkRings({ marks, action, color, toScreen, onPress }: Props) {
  // Small rings go on top, where a large one cannot take their taps.
  const ordered = [...marks].sort((a, b) => b.w * b.h - a.w * a.h);

  /** Targets overlap where marks crowd, so a tap goes to the nearest mark. */
  function nearestTo(x: number, y: number) {
    const distance = (mark: PixelRect) => {
      const point = pointOn(toScreen(mark), [], { x, y });
      return Math.hypot(point.x - x, point.y - y);
    };
    return ordered.reduce((a, b) => (distance(b) <= distance(a) ? b : a));
  }

  return ordered.map((mark, index) => {
    const { x, y, w, h } = toScreen(mark);
    const width = Math.max(TOUCH, w + 3 * GAP);
    const height = Math.max(TOUCH, h + 3 * GAP);
    const left = x + (w - width) / 2;
    const top = y + (h - height) / 2;
    return (
      <Touchable
        key={Object.values(mark).join()}
        aria-label={`${action} ${index + 1}`}
        onPress={({ nativeEvent: { locationX, locationY } }) =>
          // A screen reader's tap has no location.
          onPress(
            locationX ? nearestTo(left + locationX, top + locationY) : mark,
          )
        }
        style={[
          styles.target,
          {
            left,
            top,
            width,
            height,
          },
        ]}
      >
        <View style={[styles.ring, { borderColor: color }]} />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute', padding: GAP },
  ring: {
    flex: 1,
    pointerEvents: 'none',
    borderWidth: 2.5,
    borderRadius: radius.lg,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: onPaper.trimmed,
  },
});
