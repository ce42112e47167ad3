import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Frame } from '@/hooks/useMeasured';
import { usePreview } from '@/hooks/usePreview';
import { bringBack, leaveOut } from '@/store/trimDraft';
import { onPaper } from '@/theme';
import { pointOn, type Side } from '@/tiling/edges';
import type { PixelRect, Point } from '@/tiling/rect';
import { Handles, sidesAt } from './Handles';
import { Magnifier } from './Magnifier';
import { MarkRings } from './MarkRings';
import { fitImage, TrimCanvas } from './TrimCanvas';
import type { Trimming } from './useTrimDraft';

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

  const { scale, origin, place } = fitImage(image, frame);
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
        <TrimCanvas
          image={image}
          box={draft.box}
          preview={preview}
          mirrored={project.mirrored}
          frame={frame}
        />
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
