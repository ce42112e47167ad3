import {
  createPicture,
  Skia,
  type SkCanvas,
  type SkFont,
} from '@shopify/react-native-skia';
import type { Frame } from '@/hooks/useMeasured';
import { onPaper } from '@/theme';
import type { SheetAxes, SheetAxis } from '@/tiling/grid';
import { tileLabel } from '@/tiling/layout';
import { onScreen, posterArea, type Viewport } from './viewport';

const LABEL_HEIGHT = 18;
const LABEL_INSET = 4;
/** What a label needs, with the note under it, to stay clear of the next. */
const LABEL_ROOM = { x: 56, y: 44 };
/** Sheets with less room than that get a label about this often. */
const SPARSE_PITCH = 120;

export interface Guides {
  axes: SheetAxes;
  cols: number;
  rows: number;
  /** By tile index. */
  skipped: boolean[];
  showGrid: boolean;
  view: Viewport;
  frame: Frame;
  font: SkFont | null;
}

/** Draws in screen points, with one paint that changes colour. */
function createPen(canvas: SkCanvas, { axes, cols, rows, view }: Guides) {
  'worklet';
  const paint = Skia.Paint();
  const area = onScreen(posterArea(axes, cols, rows, 0), view);
  return {
    canvas,
    paint,
    dip: (color: string) => paint.setColor(Skia.Color(color)),
    /** A band right across the poster, `extra` points wider than `widthIn`. */
    band(axis: SheetAxis, atIn: number, widthIn: number, extra: number) {
      const from = atIn * view.scale - extra / 2;
      const size = widthIn * view.scale + extra;
      canvas.drawRect(
        axis === axes.across
          ? { ...area, x: area.x + from, width: size }
          : { ...area, y: area.y + from, height: size },
        paint,
      );
    },
  };
}

type Pen = ReturnType<typeof createPen>;

function drawInchGrid(pen: Pen, { axes, cols, rows, view }: Guides) {
  'worklet';
  const { wIn, hIn } = posterArea(axes, cols, rows, 0);
  const weight = Math.min(1, view.scale / 12);
  pen.dip(onPaper.grid);
  for (let inch = 1; inch < wIn; inch++) {
    pen.band(axes.across, inch, 0, weight);
  }
  for (let inch = 1; inch < hIn; inch++) {
    pen.band(axes.down, inch, 0, weight);
  }
}

function shadeSkipped(pen: Pen, { axes, cols, rows, skipped, view }: Guides) {
  'worklet';
  const { across, down } = axes;
  pen.dip(onPaper.skipped);
  for (let index = 0; index < skipped.length; index++) {
    if (skipped[index]) {
      const row = Math.floor(index / cols);
      const col = index % cols;
      const area = {
        xIn: col * across.stepIn,
        yIn: row * down.stepIn,
        wIn: col === cols - 1 ? across.printIn : across.stepIn,
        hIn: row === rows - 1 ? down.printIn : down.stepIn,
      };
      pen.canvas.drawRect(onScreen(area, view), pen.paint);
    }
  }
}

function drawSeams(pen: Pen, axis: SheetAxis, sheets: number, scale: number) {
  'worklet';
  const { stepIn, overlapIn } = axis;
  const layer = (
    color: string,
    offsetIn: number,
    widthIn: number,
    extra: number,
  ) => {
    pen.dip(color);
    for (let seam = 1; seam < sheets; seam++) {
      pen.band(axis, seam * stepIn + offsetIn, widthIn, extra);
    }
  };
  // Both sheets' edges are drawn once there is room to tell them apart.
  const edges = overlapIn * scale > 3 ? [0, overlapIn] : [overlapIn / 2];
  const weight = Math.min(1, (stepIn * scale) / LABEL_ROOM.y);
  edges.forEach(edgeIn => layer(onPaper.halo, edgeIn, 0, 2 * weight));
  layer(onPaper.overlap, 0, overlapIn, 0);
  edges.forEach(edgeIn => layer(onPaper.outline, edgeIn, 0, weight));
}

function drawPill(pen: Pen, font: SkFont, text: string, x: number, y: number) {
  'worklet';
  const glyphs = font.getGlyphWidths(font.getGlyphIDs(text));
  const width = glyphs.reduce((sum, each) => sum + each, 2 * LABEL_INSET);
  pen.dip(onPaper.label);
  pen.canvas.drawRRect(
    { rect: { x, y, width, height: LABEL_HEIGHT }, rx: 5, ry: 5 },
    pen.paint,
  );
  pen.dip(onPaper.labelText);
  pen.canvas.drawText(text, x + LABEL_INSET, y + 13, pen.paint, font);
}

function drawLabels(
  pen: Pen,
  font: SkFont,
  { axes, cols, rows, skipped, view, frame }: Guides,
) {
  'worklet';
  const pitchX = axes.across.stepIn * view.scale;
  const pitchY = axes.down.stepIn * view.scale;
  const inset = (index: number) =>
    LABEL_INSET + (index ? axes.across.overlapIn * view.scale : 0);
  const every = (pitch: number, room: number) =>
    pitch >= room ? 1 : Math.ceil(SPARSE_PITCH / pitch);

  for (let row = 0; row < rows; row += every(pitchY, LABEL_ROOM.y)) {
    for (let col = 0; col < cols; col += every(pitchX, LABEL_ROOM.x)) {
      const x = view.x + col * pitchX + inset(col);
      const y = view.y + row * pitchY + inset(row);
      if (
        x > -LABEL_ROOM.x &&
        x < frame.width &&
        y > -LABEL_ROOM.y &&
        y < frame.height
      ) {
        drawPill(pen, font, tileLabel({ row, col }), x, y);
        if (
          skipped[row * cols + col] &&
          pitchX >= LABEL_ROOM.x &&
          pitchY >= LABEL_ROOM.y
        ) {
          drawPill(pen, font, 'Skipped', x, y + LABEL_HEIGHT + 2);
        }
      }
    }
  }
}

/** All that lies over the artwork: the grid, skipped sheets, seams and labels. */
export function drawGuides(guides: Guides) {
  'worklet';
  return createPicture(canvas => {
    const { axes, cols, rows, view, font } = guides;
    const pen = createPen(canvas, guides);
    if (guides.showGrid) {
      drawInchGrid(pen, guides);
    }
    shadeSkipped(pen, guides);
    drawSeams(pen, axes.across, cols, view.scale);
    drawSeams(pen, axes.down, rows, view.scale);
    if (font) {
      drawLabels(pen, font, guides);
    }
    pen.paint.dispose();
  });
}
