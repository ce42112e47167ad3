import { Canvas, Group, type SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useApp } from '@/contexts/AppContext';
import { useLoaded } from '@/hooks/useLoaded';
import { disposeLater } from '@/hooks/usePreview';
import { cutPatch, openArtwork, type Artwork } from '@/imaging';
import { wholeImage, type Project } from '@/store/project';
import { onPaper, radius, space, themedStyles } from '@/theme';
import {
  clamp,
  intersectRects,
  placeRect,
  type PixelRect,
  type Point,
} from '@/tiling/rect';
import { mirrorAcross, TrimScene } from './TrimScene';

const SIZE = 132;
const FRAME = { width: SIZE, height: SIZE };
const POWER = 4;
/** Points to a pixel: enough to see a nudge of one. */
const LEAST_ZOOM = 4;
/** Patches are cut on this grid, three cells wide, so one lasts a short drag. */
const CELL = 128;

const dispose = (artwork: Artwork | null) => artwork?.dispose();

/** The full-resolution pixels around a point, once the image has been decoded. */
function usePatch(
  { imageUri, pixelW, pixelH }: Project,
  around: Point,
  wanted: boolean,
) {
  const { graphics, files } = useApp().services;
  const { value: artwork } = useLoaded(
    useCallback(
      async () => (wanted ? openArtwork(graphics, files, imageUri) : null),
      [graphics, files, imageUri, wanted],
    ),
    dispose,
  );
  const x = (Math.floor(around.x / CELL) - 1) * CELL;
  const y = (Math.floor(around.y / CELL) - 1) * CELL;
  const patch = useMemo(() => {
    const area = intersectRects(
      { x, y, w: 3 * CELL, h: 3 * CELL },
      wholeImage({ pixelW, pixelH }),
    );
    return (
      artwork && area && { area, pixels: cutPatch(graphics, artwork, area) }
    );
  }, [graphics, artwork, x, y, pixelW, pixelH]);
  useEffect(
    () => (patch ? () => disposeLater(patch.pixels) : undefined),
    [patch],
  );
  return patch;
}

interface Props {
  project: Project;
  box: PixelRect;
  preview: SkImage | null;
  /** In the pixels of the image as shown. Null hides the magnifier. */
  focus: Point | null;
  stageScale: number;
  /** The preview does for a drag; a nudge is worth decoding the whole image. */
  everyPixel: boolean;
}

export function Magnifier({
  project,
  box,
  preview,
  focus,
  stageScale,
  everyPixel,
}: Props) {
  const styles = useStyles();
  const { mirrored, pixelW } = project;
  const { x, y } = focus ?? { x: 0, y: 0 };
  const centre = { x: mirrored ? pixelW - x : x, y };
  const patch = usePatch(project, centre, everyPixel);

  const zoom = clamp(stageScale * POWER, patch ? LEAST_ZOOM : 0, SIZE / 4);
  const place = (rect: PixelRect) =>
    placeRect(rect, zoom, {
      x: SIZE / 2 - centre.x * zoom,
      y: SIZE / 2 - centre.y * zoom,
    });

  return (
    <View
      role="img"
      aria-label="Magnifier"
      aria-hidden={!focus}
      // It keeps to the side that the hand is not on.
      style={[
        styles.lens,
        x < pixelW / 2 ? styles.right : styles.left,
        !focus && styles.hidden,
      ]}
    >
      <Canvas colorSpace="srgb" style={FRAME}>
        {focus && (
          <Group transform={mirrorAcross(SIZE, mirrored)}>
            <TrimScene
              image={place(wholeImage(project))}
              box={place(box)}
              pixels={patch?.pixels ?? preview}
              pixelsAt={patch ? place(patch.area) : undefined}
              crisp={!!patch}
            />
          </Group>
        )}
      </Canvas>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  lens: {
    position: 'absolute',
    top: space.md,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: onPaper.outline,
    backgroundColor: colors.desk,
    pointerEvents: 'none',
  },
  left: { left: space.md },
  right: { right: space.md },
  hidden: { opacity: 0 },
}));
