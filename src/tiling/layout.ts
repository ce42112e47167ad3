import {
  clampOffset,
  EPSILON_IN,
  sheetAxes,
  sheetsToCover,
  type SheetAxes,
} from './grid';
import {
  turnPaper,
  type Orientation,
  type OrientationChoice,
  type PaperId,
  type PaperSize,
} from './paper';
import type { InchRect, PixelRect } from './rect';

export interface GridInput {
  artworkWIn: number;
  artworkHIn: number;
  offsetXIn: number;
  offsetYIn: number;
  paper: PaperId;
  orientation: OrientationChoice;
  marginIn: number;
  overlapIn: number;
}

export interface LayoutInput extends GridInput {
  /** The part of the image that prints: the trim box, or all of it. */
  crop: PixelRect;
  mirrored: boolean;
  skipBlank: boolean;
}

/** One sheet's printable area. `row`, `col` and `index` count from 0. */
export interface Tile extends InchRect {
  row: number;
  col: number;
  index: number;
  blank: boolean;
}

interface Grid extends SheetAxes {
  orientation: Orientation;
  /** Turned to `orientation`. */
  paper: PaperSize;
  marginIn: number;
  cols: number;
  rows: number;
  artwork: InchRect;
}

export interface Layout extends Grid {
  crop: PixelRect;
  mirrored: boolean;
  /** Every sheet, row by row. */
  tiles: Tile[];
  /** The sheets that print, in page order. */
  pages: Tile[];
}

/** Says whether a part of the image may hold ink. */
export type InkTest = (area: PixelRect) => boolean;

export function tileLabel({ row, col }: Pick<Tile, 'row' | 'col'>) {
  'worklet';
  return `R${row + 1} C${col + 1}`;
}

function gridIn(orientation: Orientation, input: GridInput): Grid {
  const paper = turnPaper(input.paper, orientation);
  const { across, down } = sheetAxes(paper, input.marginIn, input.overlapIn);
  const artwork = {
    xIn: clampOffset(across, input.offsetXIn),
    yIn: clampOffset(down, input.offsetYIn),
    wIn: input.artworkWIn,
    hIn: input.artworkHIn,
  };
  return {
    orientation,
    paper,
    marginIn: input.marginIn,
    across,
    down,
    cols: sheetsToCover(across, artwork.xIn + artwork.wIn),
    rows: sheetsToCover(down, artwork.yIn + artwork.hIn),
    artwork,
  };
}

function chooseGrid(input: GridInput): Grid {
  if (input.orientation !== 'auto') {
    return gridIn(input.orientation, input);
  }
  const portrait = gridIn('portrait', input);
  const landscape = gridIn('landscape', input);
  return landscape.cols * landscape.rows < portrait.cols * portrait.rows
    ? landscape
    : portrait;
}

/** The part of the artwork, from 0 to 1, that lies on a sheet. */
function shareOnSheet(
  sheetStart: number,
  sheetLength: number,
  start: number,
  length: number,
) {
  return [
    Math.max(0, (sheetStart - start + EPSILON_IN) / length),
    Math.min(1, (sheetStart + sheetLength - start - EPSILON_IN) / length),
  ];
}

/** Every image pixel that shows on `area`, or null where none does. */
function footprint(
  area: InchRect,
  artwork: InchRect,
  { crop, mirrored }: LayoutInput,
): PixelRect | null {
  const [from, to] = shareOnSheet(area.xIn, area.wIn, artwork.xIn, artwork.wIn);
  const [top, bottom] = shareOnSheet(
    area.yIn,
    area.hIn,
    artwork.yIn,
    artwork.hIn,
  );
  if (to <= from || bottom <= top) {
    return null;
  }
  const [left, right] = mirrored ? [1 - to, 1 - from] : [from, to];
  const x = Math.floor(left * crop.w);
  const y = Math.floor(top * crop.h);
  return {
    x: crop.x + x,
    y: crop.y + y,
    w: Math.ceil(right * crop.w) - x,
    h: Math.ceil(bottom * crop.h) - y,
  };
}

/** The one layout behind the canvas, the readout, the card and the PDF. */
export function layOut(input: LayoutInput, hasInk: InkTest): Layout {
  const grid = chooseGrid(input);
  const tiles = Array.from({ length: grid.cols * grid.rows }, (_, index) => {
    const row = Math.floor(index / grid.cols);
    const col = index % grid.cols;
    const area = {
      xIn: col * grid.across.stepIn,
      yIn: row * grid.down.stepIn,
      wIn: grid.across.printIn,
      hIn: grid.down.printIn,
    };
    const pixels = footprint(area, grid.artwork, input);
    return { ...area, row, col, index, blank: !pixels || !hasInk(pixels) };
  });
  return {
    ...grid,
    crop: input.crop,
    mirrored: input.mirrored,
    tiles,
    pages: input.skipBlank ? tiles.filter(tile => !tile.blank) : tiles,
  };
}
