import {
  Group,
  LinearGradient,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia';
import { Bitmap } from '@/components/common/Bitmap';
import { onPaper } from '@/theme';
import type { PixelRect } from '@/tiling/rect';

const STRIPE = 10;
const { stripeLight, stripeDark } = onPaper;

const skRect = ({ x, y, w, h }: PixelRect) => ({ x, y, width: w, height: h });

export const mirrorAcross = (width: number, mirrored: boolean) =>
  mirrored ? [{ translateX: width }, { scaleX: -1 }] : [];

/** Every rectangle is in the points of the canvas that this is drawn on. */
interface Props {
  image: PixelRect;
  box: PixelRect;
  pixels: SkImage | null;
  /** Where `pixels` lies, if it is only a part of the image. */
  pixelsAt?: PixelRect;
  /** Shows each pixel as a square. */
  crisp?: boolean;
}

/** The image over stripes that show its transparency, with what goes dimmed. */
export const TrimScene = ({
  image,
  box,
  pixels,
  pixelsAt = image,
  crisp,
}: Props) => (
  <>
    <Rect rect={skRect(image)}>
      <LinearGradient
        start={{ x: 0, y: 0 }}
        end={{ x: STRIPE, y: STRIPE }}
        colors={[stripeLight, stripeLight, stripeDark, stripeDark]}
        positions={[0, 0.5, 0.5, 1]}
        mode="repeat"
      />
    </Rect>
    <Bitmap image={pixels} at={skRect(pixelsAt)} crisp={crisp} />
    <Group clip={skRect(box)} invertClip>
      <Rect rect={skRect(image)} color={onPaper.trimmed} />
      <Rect
        rect={skRect(box)}
        color={onPaper.paper}
        style="stroke"
        strokeWidth={5}
      />
      <Rect
        rect={skRect(box)}
        color={onPaper.outline}
        style="stroke"
        strokeWidth={3}
      />
    </Group>
  </>
);
