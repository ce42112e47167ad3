import {
  containsRect,
  intersectRects,
  sameRect,
  uniteRects,
  type PixelRect,
} from '@/tiling/rect';
import {
  DEFAULT_SENSITIVITY,
  findTrim,
  type Analysis,
  type TrimFinding,
  type TrimSettings,
} from '@/trim';
import { wholeImage, type Project } from './project';

export const AUTO_TRIM: TrimSettings = {
  mode: 'auto',
  sensitivity: DEFAULT_SENSITIVITY,
  kept: [],
  dropped: [],
};

/** A trim being adjusted. The project changes only when the user is done. */
export interface TrimDraft {
  find: (settings: TrimSettings) => TrimFinding;
  image: PixelRect;
  settings: TrimSettings;
  box: PixelRect;
  keepScale: boolean;
}

/** Finds the box again, in place of any that was set by hand. */
export function refind(
  draft: TrimDraft,
  change: Partial<TrimSettings>,
): TrimDraft {
  const settings = { ...draft.settings, ...change };
  const box = draft.find(settings).box ?? draft.image;
  return {
    ...draft,
    settings,
    box: sameRect(box, draft.box) ? draft.box : box,
  };
}

export function startDraft(project: Project, analysis: Analysis): TrimDraft {
  const draft = {
    find: (settings: TrimSettings) => findTrim(analysis, settings),
    image: wholeImage(project),
    settings: project.trimSettings,
    box: project.trimRect ?? wholeImage(project),
    keepScale: project.keepScale,
  };
  return project.trimRect ? draft : refind(draft, {});
}

/** The marks worth pointing out, given where the box is now. */
export function marksOf({ find, settings, box }: TrimDraft) {
  const { leftOut, strays } = find(settings);
  return {
    leftOut: leftOut.filter(mark => !containsRect(box, mark)),
    strays: strays.filter(mark => containsRect(box, mark)),
  };
}

/** Takes a mark off `from`, or, if it was not there, puts it on `to`. */
function reverseChoice(mark: PixelRect, from: PixelRect[], to: PixelRect[]) {
  const rest = from.filter(each => !sameRect(each, mark));
  return [rest, rest.length < from.length ? to : [...to, mark]];
}

export function bringBack(draft: TrimDraft, mark: PixelRect): TrimDraft {
  const { settings } = draft;
  const [dropped, kept] = reverseChoice(mark, settings.dropped, settings.kept);
  return {
    ...draft,
    settings: { ...settings, kept, dropped },
    box: uniteRects(draft.box, mark),
  };
}

export function leaveOut(draft: TrimDraft, mark: PixelRect): TrimDraft {
  const { settings } = draft;
  const [kept, dropped] = reverseChoice(mark, settings.kept, settings.dropped);
  const found = refind(draft, { kept, dropped });
  return { ...found, box: intersectRects(draft.box, found.box) ?? found.box };
}

export function trimChange({ image, box, settings, keepScale }: TrimDraft) {
  const trims = !sameRect(box, image);
  return {
    trimEnabled: trims,
    trimRect: trims ? box : null,
    trimSettings: settings,
    keepScale,
  } satisfies Partial<Project>;
}
