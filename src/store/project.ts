import * as v from 'valibot';
import { IMAGE_MIMES } from '@/imaging';
import { ORIENTATION_CHOICES, ORIENTATIONS, PAPER_IDS } from '@/tiling/paper';
import { containsRect, type PixelRect } from '@/tiling/rect';
import {
  LOCK_AXES,
  MAX_MARGIN_IN,
  MAX_OVERLAP_IN,
  MAX_SIZE_IN,
} from '@/tiling/size';
import { MAX_SENSITIVITY, TRIM_MODES } from '@/trim';
import { isValidName } from './projectName';
import type { Format } from './saved';

const between = (min: number, max: number) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const wholeFrom = (min: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min));
const sideIn = between(Number.MIN_VALUE, MAX_SIZE_IN);
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const storedPath = v.pipe(v.string(), v.regex(/^projects\/[\w-]+\/\w+\.\w+$/));
const pixelRect = v.object({
  x: wholeFrom(0),
  y: wholeFrom(0),
  w: wholeFrom(1),
  h: wholeFrom(1),
});

export const marginSchema = between(0, MAX_MARGIN_IN);
export const overlapSchema = between(0, MAX_OVERLAP_IN);

const fields = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(v.string(), v.check(isValidName)),
  createdAt: timestamp,
  updatedAt: timestamp,
  imageUri: storedPath,
  imageMime: v.picklist(IMAGE_MIMES),
  previewUri: storedPath,
  thumbUri: storedPath,
  pixelW: wholeFrom(1),
  pixelH: wholeFrom(1),
  trimRect: v.nullable(pixelRect),
  trimEnabled: v.boolean(),
  trimSettings: v.object({
    mode: v.picklist(TRIM_MODES),
    sensitivity: between(0, MAX_SENSITIVITY),
    kept: v.array(pixelRect),
    dropped: v.array(pixelRect),
  }),
  /** The drawing's scale when the user last gave it a size. */
  sizedPixelsPerIn: between(Number.MIN_VALUE, Number.MAX_VALUE),
  keepScale: v.boolean(),
  mirrored: v.boolean(),
  lockAxis: v.picklist(LOCK_AXES),
  lockValueIn: sideIn,
  artworkWIn: sideIn,
  artworkHIn: sideIn,
  offsetXIn: between(0, MAX_SIZE_IN),
  offsetYIn: between(0, MAX_SIZE_IN),
  paper: v.picklist(PAPER_IDS),
  orientation: v.picklist(ORIENTATION_CHOICES),
  resolvedOrientation: v.picklist(ORIENTATIONS),
  overlapIn: overlapSchema,
  marginIn: marginSchema,
  skipBlank: v.boolean(),
  showGrid: v.boolean(),
  cutMarks: v.boolean(),
  status: v.picklist(['draft', 'exporting', 'ready', 'error']),
  lastPdfUri: v.nullable(storedPath),
  /** The pages that print. */
  sheetCount: wholeFrom(0),
  printCount: wholeFrom(0),
});

export type Project = v.InferOutput<typeof fields>;

export const wholeImage = (
  image: Pick<Project, 'pixelW' | 'pixelH'>,
): PixelRect => ({ x: 0, y: 0, w: image.pixelW, h: image.pixelH });

/** The part of the image that prints. */
export const cropOf = (
  project: Pick<Project, 'pixelW' | 'pixelH' | 'trimEnabled' | 'trimRect'>,
) => (project.trimEnabled && project.trimRect) || wholeImage(project);

const isProject = (record: unknown): record is Project =>
  v.is(fields, record) &&
  (!record.trimRect || containsRect(wholeImage(record), record.trimRect));

export const projectsFormat: Format<Project[]> = {
  key: 'projects',
  initial: [],
  parse(data) {
    const records: unknown[] = Array.isArray(data) ? data : [data];
    const byId = new Map(records.filter(isProject).map(p => [p.id, p]));
    return { value: [...byId.values()], damaged: byId.size < records.length };
  },
};
