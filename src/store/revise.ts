import { layOut, type Layout } from '@/tiling/layout';
import type { PixelRect } from '@/tiling/rect';
import { artworkSize, sideOf, type Lock } from '@/tiling/size';
import { hasInk, type Analysis } from '@/trim';
import { cropOf, type Project } from './project';

/** A project without the fields that its layout decides. */
export type Sized = Omit<Project, 'resolvedOrientation' | 'sheetCount'>;
/** A project without any field that follows from the others. */
type Choices = Omit<Sized, 'artworkWIn' | 'artworkHIn'>;

export const layoutOf = (project: Sized, { inkMap }: Analysis): Layout =>
  layOut({ ...project, crop: cropOf(project) }, area => hasInk(inkMap, area));

export const sizeOf = (project: Sized) => ({
  wIn: project.artworkWIn,
  hIn: project.artworkHIn,
});

/** What an inch of the drawing has become since the user last sized it. */
export const scaleChange = (project: Sized) =>
  (project.sizedPixelsPerIn * project.artworkWIn) / cropOf(project).w;

/** Undoes a division's rounding error, so that a typed value comes back exactly. */
export const withoutDust = (inches: number) => Number(inches.toPrecision(12));

/** The lock that prints the current crop at the scale that the user last set. */
function lockAtSizedScale(project: Choices): number {
  const crop = cropOf(project);
  const { lockAxis } = project;
  const inches =
    (lockAxis === 'width' ? crop.w : crop.h) / project.sizedPixelsPerIn;
  const lockValueIn = withoutDust(inches);
  return sideOf(artworkSize({ lockAxis, lockValueIn }, crop), lockAxis);
}

/** Brings the printed size in line with the lock, the crop and Keep scale. */
export function withSize(project: Choices): Sized {
  const locked = project.keepScale
    ? { ...project, lockValueIn: lockAtSizedScale(project) }
    : project;
  const { wIn, hIn } = artworkSize(locked, cropOf(locked));
  return { ...locked, artworkWIn: wIn, artworkHIn: hIn };
}

/** The change for a size that the user has typed or pinched. */
export const resizing = (lock: Lock, crop: PixelRect) => ({
  ...lock,
  sizedPixelsPerIn: crop.w / artworkSize(lock, crop).wIn,
});

/** Recomputes every field that follows from the others. */
export function settle(project: Choices, analysis: Analysis): Project {
  const sized = withSize(project);
  const { artwork, orientation, pages } = layoutOf(sized, analysis);
  if (artwork.xIn !== sized.offsetXIn || artwork.yIn !== sized.offsetYIn) {
    // A clamped offset can change which orientation takes fewer sheets.
    return settle(
      { ...sized, offsetXIn: artwork.xIn, offsetYIn: artwork.yIn },
      analysis,
    );
  }
  return {
    ...sized,
    resolvedOrientation: orientation,
    sheetCount: pages.length,
  };
}

const outputOf = (project: Project) =>
  JSON.stringify([
    project.name,
    cropOf(project),
    project.mirrored,
    sizeOf(project),
    project.offsetXIn,
    project.offsetYIn,
    project.paper,
    project.resolvedOrientation,
    project.overlapIn,
    project.marginIn,
    project.skipBlank,
    project.cutMarks,
  ]);

export const printsTheSame = (a: Project, b: Project) =>
  outputOf(a) === outputOf(b);
