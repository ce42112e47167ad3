export const PAPER_IDS = ['letter', 'legal', 'a4', 'tabloid'] as const;
export type PaperId = (typeof PAPER_IDS)[number];

export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

export const ORIENTATION_CHOICES = ['auto', ...ORIENTATIONS] as const;
export type OrientationChoice = (typeof ORIENTATION_CHOICES)[number];

export const POINTS_PER_INCH = 72;

export interface PaperSize {
  id: PaperId;
  label: string;
  /** The size that sheets are laid out with. */
  widthIn: number;
  heightIn: number;
  /** The PDF page. A4's inches are rounded, so its true size is given here. */
  widthPt: number;
  heightPt: number;
}

function paperSize(
  id: PaperId,
  label: string,
  widthIn: number,
  heightIn: number,
  widthPt = widthIn * POINTS_PER_INCH,
  heightPt = heightIn * POINTS_PER_INCH,
): PaperSize {
  return { id, label, widthIn, heightIn, widthPt, heightPt };
}

/** Each paper in portrait. */
export const PAPERS: Record<PaperId, PaperSize> = {
  letter: paperSize('letter', 'Letter', 8.5, 11),
  legal: paperSize('legal', 'Legal', 8.5, 14),
  a4: paperSize('a4', 'A4', 8.27, 11.69, 595.276, 841.89),
  tabloid: paperSize('tabloid', 'Tabloid', 11, 17),
};

export function turnPaper(id: PaperId, orientation: Orientation): PaperSize {
  const paper = PAPERS[id];
  const { label, widthIn, heightIn, widthPt, heightPt } = paper;
  return orientation === 'portrait'
    ? paper
    : paperSize(id, label, heightIn, widthIn, heightPt, widthPt);
}

/** The regions whose usual paper is Letter, after Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const paperForRegion = (region: string): PaperId =>
  LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
