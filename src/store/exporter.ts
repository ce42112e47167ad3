import { createStore } from 'zustand/vanilla';
import { openArtwork } from '@/imaging';
import { writePdf } from '@/pdf';
import type { FileData, Services } from '@/services/types';
import { Cancelled, createPace, type Pace } from '@/tasks/pace';
import { PAPERS } from '@/tiling/paper';
import type { Analysis } from '@/trim';
import { messageFor, NO_SPACE, UserError, writing } from '@/UserError';
import { pdfFile, workFile } from './folders';
import type { Library } from './library';
import type { Project } from './project';
import { pdfFileName } from './projectName';
import { layoutOf, printsTheSame } from './revise';

export const ALL_BLANK =
  'Every sheet is blank. Turn off Skip blank sheets to print them anyway.';

const MANY_PAGES = 200;
/** Time to see the 100% reminder before the print dialog covers it. */
const REMINDER_MS = 600;

export interface ExportRequest {
  id: string;
  analysis: Analysis;
  purpose: 'print' | 'share';
}

export type ExportState =
  | { phase: 'idle' | 'ready' }
  | { phase: 'confirming'; request: ExportRequest; pages: number }
  | { phase: 'building'; sheet: number; pages: number }
  | { phase: 'failed'; request: ExportRequest; message: string };

const FAILURES = {
  build: 'The PDF could not be built.',
  print: 'The print job could not be sent.',
  share: 'The PDF could not be shared.',
};

export function createExporter(services: Services, library: Library) {
  const { graphics, files } = services;
  const store = createStore<ExportState>(() => ({ phase: 'idle' }));
  let running: AbortController | null = null;

  const dismiss = () => store.setState({ phase: 'idle' }, true);

  /** Stops any export at its next step, and clears the screen at once. */
  function cancel() {
    running?.abort();
    running = null;
    dismiss();
  }

  async function writeSheets(
    project: Project,
    analysis: Analysis,
    pace: Pace,
    onSheet: (sheet: number) => void,
  ) {
    const partial = workFile(project.id, 'sheets.pdf');
    let started = false;
    function append(data: FileData) {
      const write = started
        ? files.append(partial, data)
        : files.write(partial, data);
      started = true;
      return writing(write);
    }

    const { name, cutMarks } = project;
    const layout = layoutOf(project, analysis);
    if (!layout.pages.length) {
      throw new UserError(ALL_BLANK);
    }
    const artwork = await openArtwork(graphics, files, project.imageUri);
    await writePdf(
      graphics,
      { artwork, layout, name, cutMarks },
      { append, onSheet, pace },
    ).finally(() => artwork.dispose());
    await writing(files.move(partial, pdfFile(project.id)));
  }

  /** Leaves a PDF that matches the project as it is when this resolves. */
  const build = (
    { id, analysis }: ExportRequest,
    pace: Pace,
    enter: (state: ExportState) => void,
  ) =>
    library.changeFolder(id, async flag => {
      const current = async () => {
        await pace();
        return library.find(id) ?? Promise.reject(new Cancelled());
      };
      const hasPdf = await files.exists(pdfFile(id));
      let project = await current();
      if (hasPdf && project.lastPdfUri) {
        return project;
      }
      try {
        let built;
        do {
          built = project;
          const pages = built.sheetCount;
          const onSheet = (sheet: number) =>
            enter({ phase: 'building', sheet, pages });
          onSheet(1);
          library.patch(id, { status: 'exporting', lastPdfUri: null });
          // A stored record must never name a PDF made from other settings.
          if (!(await library.flush())) {
            throw new UserError(NO_SPACE);
          }
          await library.requireImage(id);
          await flag();
          await writeSheets(built, analysis, pace, onSheet);
          project = await current();
        } while (!printsTheSame(built, project));
        library.patch(id, { status: 'ready', lastPdfUri: pdfFile(id) });
        return project;
      } catch (error) {
        library.patch(id, {
          status: error instanceof Cancelled ? 'draft' : 'error',
        });
        throw error;
      } finally {
        await library.flush();
      }
    });

  async function print(project: Project, pace: Pace) {
    await new Promise<void>(resolve => setTimeout(resolve, REMINDER_MS));
    await pace();
    const outcome = await services.print({
      path: pdfFile(project.id),
      jobName: project.name,
      paper: PAPERS[project.paper],
      orientation: project.resolvedOrientation,
    });
    if (outcome === 'sent') {
      library.patch(project.id, { printCount: project.printCount + 1 });
      await library.flush();
    }
  }

  /** Exports without asking: for Continue and Retry. */
  async function run(request: ExportRequest) {
    if (running) {
      return;
    }
    running = new AbortController();
    const { signal } = running;
    const pace = createPace({ signal });
    const enter = (state: ExportState) => {
      if (!signal.aborted) {
        store.setState(state, true);
      }
    };
    let step: keyof typeof FAILURES = 'build';
    try {
      const project = await build(request, pace, enter);
      await pace();
      enter({ phase: 'ready' });
      step = request.purpose;
      await (step === 'print'
        ? print(project, pace)
        : services.share(pdfFile(project.id), pdfFileName(project.name)));
    } catch (error) {
      enter(
        error instanceof Cancelled
          ? { phase: 'idle' }
          : {
              phase: 'failed',
              request,
              message: messageFor(error, FAILURES[step]),
            },
      );
    } finally {
      if (!signal.aborted) {
        running = null;
      }
    }
  }

  async function start(request: ExportRequest) {
    const pages = library.find(request.id)?.sheetCount;
    if (running || !pages) {
      return;
    }
    if (pages > MANY_PAGES) {
      store.setState({ phase: 'confirming', request, pages }, true);
    } else {
      await run(request);
    }
  }

  return { store, start, run, cancel, dismiss };
}

export type Exporter = ReturnType<typeof createExporter>;
