import { StyleSheet, View } from 'react-native';
import { capitalised } from '@/components/common/Chips';
import { onPaper, radius, TOUCH } from '@/theme';
import { axisOf, edgesOf, pointOn, SIDES, type Side } from '@/tiling/edges';
import type { PixelRect, Point } from '@/tiling/rect';

const HANDLES: Side[][] = [
  ...SIDES.map(side => [side]),
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];
const REACH = 28;
/** Grips sit just outside the box, so that they hide none of its ink. */
const OUTWARDS = { x: -7, y: -7, w: 14, h: 14 };

/** The sides that a touch takes hold of: two at a corner, one along an edge. */
export function sidesAt(touch: Point, box: PixelRect): Side[] {
  const edges = edgesOf(box);
  const distance = (side: Side) => Math.abs(touch[axisOf(side)] - edges[side]);
  const nearer = (a: Side, b: Side) => (distance(a) < distance(b) ? a : b);
  const alongside =
    touch.x > edges.left - REACH &&
    touch.x < edges.right + REACH &&
    touch.y > edges.top - REACH &&
    touch.y < edges.bottom + REACH;
  return [nearer('left', 'right'), nearer('top', 'bottom')].filter(
    side => alongside && distance(side) < REACH,
  );
}

interface Props {
  /** In screen points. */
  box: PixelRect;
  onNudge: (sides: Side[], pixels: number) => void;
}

export function Handles({ box, onNudge }: Props) {
  return HANDLES.map(sides => {
    const at = pointOn(box, sides);
    const out = pointOn(OUTWARDS, sides);
    const shape = sides.length > 1 ? 'corner' : axisOf(sides[0]);
    const name = `${capitalised(sides.join(' '))} ${sides.length > 1 ? 'corner' : 'edge'}`;
    return (
      <View
        key={name}
        accessible
        role="slider"
        aria-label={name}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onNudge(sides, nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[
          styles.handle,
          { left: at.x - TOUCH / 2, top: at.y - TOUCH / 2 },
        ]}
      >
        <View
          style={[styles.grip, styles[shape], { left: out.x, top: out.y }]}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    // The stage takes the drag, so that a ring under a handle can still be tapped.
    pointerEvents: 'none',
  },
  grip: {
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: onPaper.paper,
    backgroundColor: onPaper.outline,
  },
  corner: { width: 22, height: 22 },
  x: { width: 12, height: 36 },
  y: { width: 36, height: 12 },
});
