import { useEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEditor } from '@/contexts/AppContext';
import type { Frame } from '@/hooks/useMeasured';
import { TOUCH } from '@/theme';
import type { SheetAxes } from '@/tiling/grid';
import { moveArtwork, type Motion } from '@/tiling/placement';
import type { InchRect, Point } from '@/tiling/rect';
import type { LockAxis } from '@/tiling/size';
import { onScreen, panViewport, zoomViewport, type Viewport } from './viewport';

const SNAP_POINTS = 8;
const MOST_SNAP_IN = 0.5;
const STILL: Motion = { dxIn: 0, dyIn: 0, scale: 1 };

interface Stage {
  artwork: InchRect;
  axes: SheetAxes;
  lockAxis: LockAxis;
  poster: InchRect;
  frame: Frame;
  fitScale: number;
  view: SharedValue<Viewport>;
  /** A worklet. */
  fitView: () => void;
}

/** True if a finger is on the artwork, or the artwork is between the fingers. */
function holdsArtwork(touches: Point[], artwork: InchRect, view: Viewport) {
  'worklet';
  const { x, y, width, height } = onScreen(artwork, view);
  const first = touches[0];
  const last = touches[touches.length - 1];
  const middle = { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 };
  return [first, last, middle].some(
    point =>
      Math.abs(point.x - x - width / 2) <= Math.max(width, TOUCH) / 2 &&
      Math.abs(point.y - y - height / 2) <= Math.max(height, TOUCH) / 2,
  );
}

/**
 * The canvas's gestures, all on the UI thread. `moved` is where they have the
 * artwork; the project changes once, when the fingers lift.
 */
export function useCanvasGestures(stage: Stage) {
  const { artwork, axes, lockAxis, poster, frame, fitScale, view, fitView } =
    stage;
  const { place, showLiveSize } = useEditor();
  const mode = useSharedValue<'none' | 'drag' | 'pinch' | 'view'>('none');
  const held = useSharedValue<{ start: InchRect; motion: Motion } | null>(null);
  const moved = useSharedValue<InchRect | null>(null);

  // `moved` stays until the layout has caught up, or the artwork would jump back.
  const [placements, setPlacements] = useState(0);
  useEffect(() => {
    if (!held.get()) {
      moved.set(null);
    }
  }, [placements, held, moved]);

  function commit(area: InchRect) {
    place(area);
    setPlacements(count => count + 1);
  }

  function move(dx: number, dy: number, scaleChange: number) {
    'worklet';
    const { scale } = view.get();
    const { start, motion: sofar } = held.get() ?? {
      start: moved.get() ?? artwork,
      motion: STILL,
    };
    const motion = {
      dxIn: sofar.dxIn + dx / scale,
      dyIn: sofar.dyIn + dy / scale,
      scale: sofar.scale * scaleChange,
    };
    const snapIn = Math.min(SNAP_POINTS / scale, MOST_SNAP_IN);
    const area = moveArtwork(start, motion, lockAxis, axes, snapIn);
    held.set({ start, motion });
    moved.set(area);
    return area;
  }

  function release() {
    'worklet';
    const area = moved.get();
    if (held.get() && area) {
      held.set(null);
      scheduleOnRN(commit, area);
    }
  }

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: 6,
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      const holding =
        held.get() ||
        holdsArtwork(allTouches, moved.get() ?? artwork, view.get());
      if (allTouches.length > 1) {
        mode.set(holding ? 'pinch' : 'view');
      } else {
        mode.set(holding ? 'drag' : 'none');
      }
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      if (mode.get() === 'drag') {
        move(changeX, changeY, 1);
      } else if (mode.get() === 'view') {
        view.set(
          panViewport(view.get(), { x: changeX, y: changeY }, poster, frame),
        );
      }
    },
    onFinalize: release,
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      if (mode.get() === 'pinch') {
        scheduleOnRN(showLiveSize, move(0, 0, scaleChange));
      } else if (mode.get() === 'view') {
        view.set(
          zoomViewport(
            view.get(),
            scaleChange,
            { x: focalX, y: focalY },
            fitScale,
          ),
        );
      }
    },
    onDeactivate: release,
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TOUCH,
    onActivate: fitView,
  });

  return { gesture: useSimultaneousGestures(pan, pinch, doubleTap), moved };
}
