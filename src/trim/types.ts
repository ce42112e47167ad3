import type { PixelRect } from '@/tiling/rect';
import type { InkMap } from './inkMap';

export interface PixelSource {
  width: number;
  height: number;
  /** True for a JPEG, whose edges ring. */
  lossy: boolean;
  /**
   * Upright, unpremultiplied sRGB RGBA rows, 4-byte aligned. They are valid
   * only until the next call.
   */
  readRows(top: number, count: number): Uint8Array;
}

/** Something on the image that the box may have to hold. */
export interface Mark {
  rect: PixelRect;
  /** The lowest sensitivity at which it is artwork. */
  countsFrom: number;
  /** Whether a person would recognise it if it were ringed. */
  visible: boolean;
}

/** All that trim and blank sheets need once the pixels are gone. */
export interface Analysis {
  width: number;
  height: number;
  inkMap: InkMap;
  marks: Record<TrimMode, Mark[]>;
}

export const TRIM_MODES = ['auto', 'exact'] as const;
export type TrimMode = (typeof TRIM_MODES)[number];

export const DEFAULT_SENSITIVITY = 50;
export const MAX_SENSITIVITY = 100;

export interface TrimSettings {
  mode: TrimMode;
  /** 0 to 100. Higher keeps fainter and smaller marks. Auto only. */
  sensitivity: number;
  /** Marks from `leftOut` that the user tapped back in. */
  kept: PixelRect[];
  /** Marks from `strays` that the user tapped out. */
  dropped: PixelRect[];
}

export interface TrimFinding {
  /** Null when there is nothing to trim. */
  box: PixelRect | null;
  /** Visible marks outside the box, the largest first. */
  leftOut: PixelRect[];
  /** Tiny isolated marks that hold the box open. */
  strays: PixelRect[];
}
