import type {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
} from '@shopify/react-native-skia';

// The package's root loads the native module, so only its types are imported.
// The compiler checks each number against the member that it stands for.

export const RGBA: ColorType.RGBA_8888 = 4;
export const OPAQUE: AlphaType.Opaque = 1;
export const PREMULTIPLIED: AlphaType.Premul = 2;
export const UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const LINEAR: FilterMode.Linear = 1;
export const NO_MIPMAP: MipmapMode.None = 0;
export const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
export const JPEG: ImageFormat.JPEG = 3;
export const PNG: ImageFormat.PNG = 4;
