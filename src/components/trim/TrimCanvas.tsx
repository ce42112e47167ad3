import { Canvas, Group, type SkImage } from '@shopify/react-native-skia';
import { memo } from 'react';
import { View } from 'react-native';
import type { Frame } from '@/hooks/useMeasured';
import { space } from '@/theme';
import { placeRect, type PixelRect } from '@/tiling/rect';
import { mirrorAcross, TrimScene } from './TrimScene';

/** Room for a finger on a handle at the image's edge. */
const PADDING = space.huge;

export function fitImage({ w, h }: PixelRect, { width, height }: Frame) {
  const room = (length: number) => Math.max(1, length - 2 * PADDING);
  const scale = Math.min(room(width) / w, room(height) / h);
  const origin = { x: (width - w * scale) / 2, y: (height - h * scale) / 2 };
  return {
    scale,
    origin,
    place: (rect: PixelRect) => placeRect(rect, scale, origin),
  };
}

interface Props {
  image: PixelRect;
  box: PixelRect;
  preview: SkImage | null;
  mirrored: boolean;
  frame: Frame;
}

export const TrimCanvas = memo(
  ({ image, box, preview, mirrored, frame }: Props) => {
    const { place } = fitImage(image, frame);
    return (
      <View accessible role="img" aria-label="Trim preview">
        <Canvas colorSpace="srgb" style={frame}>
          <Group transform={mirrorAcross(frame.width, mirrored)}>
            <TrimScene image={place(image)} box={place(box)} pixels={preview} />
          </Group>
        </Canvas>
      </View>
    );
  },
);
