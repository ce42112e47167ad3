import { createStore } from 'zustand/vanilla';
import type { InchRect } from '@/tiling/rect';
import { sideOf, type Lock, type LockAxis, type Size } from '@/tiling/size';
import type { Analysis } from '@/trim';
import type { Exporter, ExportRequest } from './exporter';
import type { Library } from './library';
import type { Notices } from './notices';
import { cropOf, type Project } from './project';
import {
  layoutOf,
  printsTheSame,
  resizing,
  settle,
  sizeOf,
  withoutDust,
} from './revise';
import { startDraft, trimChange, type TrimDraft } from './trimDraft';

/** The size fields follow a pinch this often; the canvas follows every frame. */
const LIVE_SIZE_MS = 60;

const placementOf = (project: Project) => ({
  lockAxis: project.lockAxis,
  lockValueIn: project.lockValueIn,
  sizedPixelsPerIn: project.sizedPixelsPerIn,
  offsetXIn: project.offsetXIn,
  offsetYIn: project.offsetYIn,
});

/** The settings that take effect as they are given. */
type Options = Pick<
  Project,
  | 'paper'
  | 'orientation'
  | 'overlapIn'
  | 'marginIn'
  | 'mirrored'
  | 'skipBlank'
  | 'showGrid'
  | 'cutMarks'
>;

interface EditorState {
  /** The size under the fingers while a pinch lasts. */
  liveSize: Size | null;
  beforeGesture: ReturnType<typeof placementOf> | null;
  /** What is wrong with the text in each field, by its label. */
  fieldErrors: Record<string, string | undefined>;
}

interface EditorContext {
  library: Library;
  exporter: Exporter;
  notices: Notices;
}

/** The edits of one open project. */
export function createEditor(
  { library, exporter, notices }: EditorContext,
  opened: Project,
  analysis: Analysis,
) {
  const { id } = opened;
  const store = createStore<EditorState>(() => ({
    liveSize: null,
    beforeGesture: null,
    fieldErrors: {},
  }));
  const project = () => library.find(id) ?? opened;

  /** The pinch's newest size, while it waits to be shown. */
  let waitingSize: Size | null = null;

  function showWaitingSize() {
    if (waitingSize) {
      store.setState({ liveSize: waitingSize });
      waitingSize = null;
    }
  }

  let laidOut = { project: opened, layout: layoutOf(opened, analysis) };

  /** The same object until the output changes, so that a status redraws nothing. */
  function layout() {
    const current = project();
    if (!printsTheSame(laidOut.project, current)) {
      laidOut = { project: current, layout: layoutOf(current, analysis) };
    }
    return laidOut.layout;
  }

  const edit = (change: Partial<Project>) =>
    library.edit(id, before => settle({ ...before, ...change }, analysis));

  /** After these, the place before the last gesture no longer means anything. */
  function reshape(change: Partial<Project>) {
    store.setState({ beforeGesture: null });
    edit(change);
  }

  const applyTrim = (draft: TrimDraft) => reshape(trimChange(draft));

  return {
    store,
    analysis,
    project,
    layout,
    applyTrim,
    setOptions: (options: Partial<Options>) => edit(options),
    setSize: (lock: Lock) => reshape(resizing(lock, cropOf(project()))),
    setKeepScale: (keepScale: boolean) => reshape({ keepScale }),

    setLockAxis: (lockAxis: LockAxis) =>
      reshape({ lockAxis, lockValueIn: sideOf(sizeOf(project()), lockAxis) }),

    /** Returns whether trim is now on: it stays off with nothing to trim. */
    setTrim(on: boolean) {
      if (on) {
        applyTrim(startDraft(project(), analysis));
      } else {
        reshape({ trimEnabled: false });
      }
      return project().trimEnabled;
    },

    showLiveSize(size: Size) {
      if (!waitingSize) {
        setTimeout(showWaitingSize, LIVE_SIZE_MS);
      }
      waitingSize = size;
    },

    /** Ends a gesture with the artwork at `area`. */
    place(area: InchRect) {
      const before = project();
      const { lockAxis } = before;
      const side = sideOf(area, lockAxis);
      const resized = side !== sideOf(sizeOf(before), lockAxis);
      waitingSize = null;
      store.setState({ liveSize: null });
      if (
        resized ||
        area.xIn !== before.offsetXIn ||
        area.yIn !== before.offsetYIn
      ) {
        const lockValueIn = withoutDust(side);
        store.setState({ beforeGesture: placementOf(before) });
        edit({
          ...(resized && resizing({ lockAxis, lockValueIn }, cropOf(before))),
          offsetXIn: area.xIn,
          offsetYIn: area.yIn,
        });
      }
    },

    undoGesture: () => reshape({ ...store.getState().beforeGesture }),

    /** Returns a way back, for when text that began well turns out invalid. */
    checkpoint() {
      const before = project();
      const { overlapIn, marginIn } = before;
      return () => edit({ ...placementOf(before), overlapIn, marginIn });
    },

    setFieldError: (label: string, error: string | undefined) =>
      store.setState(({ fieldErrors }) => ({
        fieldErrors: { ...fieldErrors, [label]: error },
      })),

    /** Refuses while a field shows a value that is not the one in use. */
    async output(purpose: ExportRequest['purpose']) {
      const error = Object.values(store.getState().fieldErrors).find(Boolean);
      if (error) {
        notices.show(error);
      } else {
        await exporter.start({ id, analysis, purpose });
      }
    },

    close() {
      exporter.cancel();
      return library.flush();
    },
  };
}

export type Editor = ReturnType<typeof createEditor>;
