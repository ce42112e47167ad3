import type { Skia, SkImage } from '@shopify/react-native-skia';
import type { PixelRect } from '@/tiling/rect';
import type { FileData } from './types';

export type SkiaApi = typeof Skia;

/** Premultiplied sRGB. `rgba` fills its buffer. */
export interface Pixels {
  width: number;
  height: number;
  rgba: Uint8Array;
}

/** Pixels to stretch onto a picture of `width` × `height` and compress. */
export interface EncodeJob {
  /** The encoder may take the buffer away. */
  source: Pixels;
  width: number;
  height: number;
  /** Where the whole source lands. It covers the picture and may overhang. */
  placed: PixelRect;
  filter: 'linear' | 'cubic';
  /** A JPEG is drawn on white; a PNG keeps its transparency. */
  format: { type: 'jpg'; quality: number } | { type: 'png' };
}

export interface Encoder {
  /** How many jobs it works on at once. */
  lanes: number;
  encode(job: EncodeJob): Promise<FileData>;
  /** Frees what the jobs shared, once they have all settled. */
  dispose(): void;
}

/** One line of text and its box, in pixels. */
export interface TextLine {
  text: string;
  size: number;
  height: number;
  /** From the top. */
  baseline: number;
  /** Longer text ends in an ellipsis. */
  maxWidth: number;
}

export interface Graphics {
  skia: SkiaApi;
  /** The whole image in memory, upright. Null when it cannot be decoded. */
  decode(uri: string): Promise<SkImage | null>;
  /** Set where `decode` cannot take a file as large as the app otherwise allows. */
  maxFileMegabytes?: number;
  openEncoder(): Encoder;
  /** The TrueType file of the app's regular face. */
  readFont(): Promise<Uint8Array>;
  /** Draws in the system's fonts. Null when they lack a character. */
  drawSystemText(line: TextLine): Pixels | null;
}
