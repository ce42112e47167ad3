import { Canvas, Group } from '@shopify/react-native-skia';
import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Frame } from '@/hooks/useMeasured';
import { usePreview } from '@/hooks/usePreview';
import { bringBack, leaveOut } from '@/store/trimDraft';
import { onPaper, space } from '@/theme';
import { pointOn, type Side } from '@/tiling/edges';
import { placeRect, type PixelRect, type Point } from '@/tiling/rect';
import { Handles, sidesAt } from './Handles';
import { Magnifier } from './Magnifier';
import { MarkRings } from './MarkRings';
import { mirrorAcross, TrimScene } from './TrimScene';
import type { Trimming } from './useTrimDraft';

/** Room for a finger on a handle at the image's edge. */
const PADDING = space.huge;
const SNAP_POINTS = 8;

export function TrimStage({
  trimming,
  frame,
}: {
  trimming: Trimming;
  frame: Frame;
}) {
  const { project, draft, setDraft, box, asShown, marks, letGo } = trimming;
  const { image } = draft;
  const preview = usePreview(project.previewUri);

  const room = (length: number) => Math.max(1, length - 2 * PADDING);
  const scale = Math.min(
    room(frame.width) / image.w,
    room(frame.height) / image.h,
  );
  const origin = {
    x: (frame.width - image.w * scale) / 2,
    y: (frame.height - image.h * scale) / 2,
  };
  const place = (rect: PixelRect) => placeRect(rect, scale, origin);
  const toScreen = (rect: PixelRect) => place(asShown(rect));
  const toPixels = (x: number, y: number) => ({
    x: (x - origin.x) / scale,
    y: (y - origin.y) / scale,
  });

  /** The sides in hand, and how far they are from the finger. */
  const grip = useRef<{ sides: Side[]; offset: Point } | null>(null);

  function grab(x: number, y: number) {
    const sides = sidesAt({ x, y }, place(box));
    const finger = toPixels(x, y);
    const edge = pointOn(box, sides, finger);
    grip.current = {
      sides,
      offset: { x: edge.x - finger.x, y: edge.y - finger.y },
    };
  }

  function drag(x: number, y: number) {
    if (grip.current?.sides.length) {
      const { sides, offset } = grip.current;
      const finger = toPixels(x, y);
      const to = { x: finger.x + offset.x, y: finger.y + offset.y, held: true };
      trimming.moveSides(sides, to, SNAP_POINTS / scale);
    }
  }

  const pan = usePanGesture({
    minDistance: 3,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      scheduleOnRN(grab, x, y);
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(drag, x, y);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(letGo);
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={frame}>
        <View accessible role="img" aria-label="Trim preview">
          <Canvas colorSpace="srgb" style={frame}>
            <Group transform={mirrorAcross(frame.width, project.mirrored)}>
              <TrimScene
                image={place(image)}
                box={place(draft.box)}
                pixels={preview}
              />
            </Group>
          </Canvas>
        </View>
        <Handles box={place(box)} onNudge={trimming.nudge} />
        <MarkRings
          marks={marks.leftOut}
          action="Bring back mark"
          color={onPaper.leftOut}
          toScreen={toScreen}
          onPress={mark => setDraft(bringBack(draft, mark))}
        />
        <MarkRings
          marks={marks.strays}
          action="Leave out stray mark"
          color={onPaper.stray}
          toScreen={toScreen}
          onPress={mark => setDraft(leaveOut(draft, mark))}
        />
        <Magnifier
          project={project}
          box={draft.box}
          preview={preview}
          focus={trimming.focus}
          stageScale={scale}
          everyPixel={trimming.nudged}
        />
      </View>
    </GestureDetector>
  );
}
