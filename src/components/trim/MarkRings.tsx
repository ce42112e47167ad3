import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { onPaper, radius, TOUCH } from '@/theme';
import type { PixelRect } from '@/tiling/rect';

/** From the touch target to the ring, and from the ring to its mark. */
const GAP = 6;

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
  return ordered.map((mark, index) => {
    const { x, y, w, h } = toScreen(mark);
    const width = Math.max(TOUCH, w + 4 * GAP);
    const height = Math.max(TOUCH, h + 4 * GAP);
    return (
      <Touchable
        key={Object.values(mark).join()}
        aria-label={`${action} ${index + 1}`}
        onPress={() => onPress(mark)}
        style={[
          styles.target,
          {
            left: x + (w - width) / 2,
            top: y + (h - height) / 2,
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
    borderWidth: 2.5,
    borderRadius: radius.lg,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: onPaper.trimmed,
  },
});
