import {
  Canvas,
  DashPathEffect,
  Group,
  Picture,
  Rect,
  useFont,
  type SkImage,
} from '@shopify/react-native-skia';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Bitmap } from '@/components/common/Bitmap';
import type { Frame } from '@/hooks/useMeasured';
import type { Project } from '@/store/project';
import { onPaper, type } from '@/theme';
import { sheetsToCover } from '@/tiling/grid';
import type { Layout } from '@/tiling/layout';
import labelFont from '../../../../assets/fonts/Inter-SemiBold.ttf';
import { drawGuides } from './drawGuides';
import { useCanvasGestures } from './useCanvasGestures';
import { fitViewport, onScreen, posterArea } from './viewport';

export interface CanvasControls {
  fitView(): void;
}

interface Props extends Pick<
  Project,
  'pixelW' | 'pixelH' | 'lockAxis' | 'showGrid' | 'skipBlank'
> {
  ref: Ref<CanvasControls>;
  layout: Layout;
  preview: SkImage | null;
  frame: Frame;
}

/** The assembled poster. A frame of a gesture moves the preview and draws no more. */
export const PosterCanvas = memo(
  ({ ref, layout, preview, frame, ...project }: Props) => {
    const { pixelW, pixelH, lockAxis, showGrid, skipBlank } = project;
    const { artwork, crop, mirrored, marginIn } = layout;
    const font = useFont(labelFont, type.tiny.fontSize);
    const { axes, blanks } = useMemo(
      () => ({
        axes: { across: layout.across, down: layout.down },
        blanks: skipBlank ? layout.tiles.map(tile => tile.blank) : [],
      }),
      [layout, skipBlank],
    );

    const poster = posterArea(axes, layout.cols, layout.rows, marginIn);
    const { x, y, scale } = fitViewport(poster, frame);
    const view = useSharedValue({ x, y, scale });
    const fitView = useCallback(() => {
      'worklet';
      view.set(withTiming({ x, y, scale }, { duration: 150 }));
    }, [view, x, y, scale]);
    useEffect(() => fitView(), [fitView]);
    useImperativeHandle(ref, () => ({ fitView }));

    const { gesture, moved } = useCanvasGestures({
      artwork,
      axes,
      lockAxis,
      poster,
      frame,
      fitScale: scale,
      view,
      fitView,
    });

    const area = useDerivedValue(() => moved.get() ?? artwork);
    const moving = useDerivedValue(() => moved.get() !== null);
    const cols = useDerivedValue(() =>
      sheetsToCover(axes.across, area.get().xIn + area.get().wIn),
    );
    const rows = useDerivedValue(() =>
      sheetsToCover(axes.down, area.get().yIn + area.get().hIn),
    );

    const paper = useDerivedValue(() =>
      onScreen(posterArea(axes, cols.get(), rows.get(), marginIn), view.get()),
    );
    const printable = useDerivedValue(() =>
      onScreen(posterArea(axes, cols.get(), rows.get(), 0), view.get()),
    );
    const bounds = useDerivedValue(() => onScreen(area.get(), view.get()));
    const pixelsToScreen = useDerivedValue(() => {
      const to = bounds.get();
      return [
        { translateX: mirrored ? to.x + to.width : to.x },
        { translateY: to.y },
        { scaleX: (mirrored ? -to.width : to.width) / crop.w },
        { scaleY: to.height / crop.h },
      ];
    });
    const guides = useDerivedValue(() =>
      drawGuides({
        axes,
        cols: cols.get(),
        rows: rows.get(),
        // Which sheets are blank is known again once the artwork has come to rest.
        skipped: moving.get() ? [] : blanks,
        showGrid,
        view: view.get(),
        frame,
        font,
      }),
    );

    return (
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Sheet layout"
          collapsable={false}
          style={frame}
        >
          <Canvas colorSpace="srgb" style={frame}>
            <Rect rect={paper} color={onPaper.margin} />
            <Rect rect={printable} color={onPaper.paper} />
            <Group transform={pixelsToScreen}>
              <Bitmap
                image={preview}
                at={{ x: -crop.x, y: -crop.y, width: pixelW, height: pixelH }}
                window={{ x: 0, y: 0, width: crop.w, height: crop.h }}
              />
            </Group>
            <Rect
              rect={bounds}
              color={onPaper.bounds}
              style="stroke"
              strokeWidth={1}
            >
              <DashPathEffect intervals={[4, 4]} />
            </Rect>
            <Picture picture={guides} />
          </Canvas>
        </View>
      </GestureDetector>
    );
  },
);
