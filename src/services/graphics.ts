import type { Skia } from '@shopify/react-native-skia';

export interface Graphics {
  skia: typeof Skia;
}
