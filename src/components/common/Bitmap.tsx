import {
  FilterMode,
  ImageShader,
  MipmapMode,
  Rect,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';

interface Props {
  image: SkImage | null;
  /** Where the whole image lies. */
  at: SkRect;
  /** The part of it that shows. */
  window?: SkRect;
  /** Shows each pixel as a square. */
  crisp?: boolean;
}

/** An image on a Skia canvas. As a shader it gets mipmaps, which keep thin lines whole. */
export const Bitmap = ({ image, at, window = at, crisp }: Props) =>
  image && (
    <Rect rect={window}>
      <ImageShader
        image={image}
        rect={at}
        fit="fill"
        tx="clamp"
        ty="clamp"
        sampling={{
          filter: crisp ? FilterMode.Nearest : FilterMode.Linear,
          mipmap: MipmapMode.Linear,
        }}
      />
    </Rect>
  );
