import { useEffect, useMemo, useState } from 'react';
import { useEditor, useProject } from '@/contexts/AppContext';
import { withSize } from '@/store/revise';
import { marksOf, startDraft, trimChange } from '@/store/trimDraft';
import {
  axisOf,
  mirrorRect,
  moveEdge,
  pointOn,
  snap,
  type Side,
} from '@/tiling/edges';
import type { PixelRect, Point } from '@/tiling/rect';
import { inkEdges } from '@/trim';

/** How long the magnifier stays after a nudge or a drag. */
const LINGER_MS = 1200;

interface Focus extends Point {
  held: boolean;
}

/**
 * The state of the Adjust view. The view shows the image as it prints, so
 * `box`, `focus` and every side here are mirrored when the project is.
 */
export function useTrimDraft() {
  const { analysis } = useEditor();
  const project = useProject();
  const { mirrored, pixelW } = project;
  const [draft, setDraft] = useState(() => startDraft(project, analysis));
  const [focus, setFocus] = useState<Focus | null>(null);
  const [nudged, setNudged] = useState(false);
  const [magnifying, setMagnifying] = useState(false);

  const asShown = (rect: PixelRect) =>
    mirrored ? mirrorRect(rect, pixelW) : rect;
  const box = asShown(draft.box);

  const stops = useMemo(() => {
    const ink = inkEdges(analysis);
    const flip = (edges: number[]) => edges.map(edge => pixelW - edge);
    return mirrored
      ? { ...ink, left: flip(ink.right), right: flip(ink.left) }
      : ink;
  }, [analysis, mirrored, pixelW]);

  useEffect(() => {
    if (focus && !focus.held) {
      const timer = setTimeout(() => setMagnifying(false), LINGER_MS);
      return () => clearTimeout(timer);
    }
  }, [focus]);

  /** Brings `sides` to a point, and the magnifier to where they end up. */
  function moveSides(sides: Side[], to: Focus, snapReach = 0) {
    const next = sides.reduce(
      (rect, side) =>
        moveEdge(
          rect,
          side,
          snap(to[axisOf(side)], stops[side], snapReach),
          draft.image,
        ),
      box,
    );
    setDraft({ ...draft, box: asShown(next) });
    setFocus({ ...pointOn(next, sides, to), held: to.held });
    setMagnifying(true);
  }

  function nudge(sides: Side[], pixels: number) {
    setNudged(true);
    const shifted = { ...box, x: box.x + pixels, y: box.y + pixels };
    moveSides(sides, { ...pointOn(shifted, sides, focus), held: false });
  }

  return {
    project,
    draft,
    setDraft,
    box,
    asShown,
    marks: marksOf(draft),
    /** The project as Done would leave it. */
    result: withSize({ ...project, ...trimChange(draft) }),
    focus: magnifying ? focus : null,
    moveSides,
    nudge,
    nudged,
    letGo: () => setFocus(last => last && { ...last, held: false }),
  };
}

export type Trimming = ReturnType<typeof useTrimDraft>;
