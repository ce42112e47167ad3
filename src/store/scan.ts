import { makePreviews, openArtwork, readRows, type Artwork } from '@/imaging';
import type { FileData, Services } from '@/services/types';
import { stageOf, type Pace } from '@/tasks/pace';
import { analyseImage, encodeAnalysis, type PixelSource } from '@/trim';
import { writing } from '@/UserError';
import { analysisFile, projectFile, workFile } from './folders';
import type { Project } from './project';

/** The share of a scan's progress that the analysis takes; previews take the rest. */
const ANALYSIS_SHARE = 0.7;

export const pixelsOf = (artwork: Artwork, lossy: boolean): PixelSource => ({
  width: artwork.width,
  height: artwork.height,
  lossy,
  readRows: (top, count) => readRows(artwork, top, count),
});

/** Decodes a project's image once, and stores all that is derived from its pixels. */
export async function scanImage(
  { graphics, files }: Services,
  { id, imageUri, imageMime }: Pick<Project, 'id' | 'imageUri' | 'imageMime'>,
  pace: Pace,
) {
  async function store(path: string, data: FileData) {
    const partial = workFile(id, 'scan');
    await writing(files.write(partial, data));
    await writing(files.move(partial, path));
    return path;
  }

  const artwork = await openArtwork(graphics, files, imageUri);
  try {
    const analysis = await analyseImage(
      pixelsOf(artwork, imageMime === 'image/jpeg'),
      stageOf(pace, 0, ANALYSIS_SHARE),
    );
    const { extension, preview, thumbnail } = await makePreviews(
      graphics,
      artwork,
      stageOf(pace, ANALYSIS_SHARE, 1),
    );
    await store(analysisFile(id), encodeAnalysis(analysis));
    const image = {
      pixelW: artwork.width,
      pixelH: artwork.height,
      previewUri: await store(projectFile(id, `preview.${extension}`), preview),
      thumbUri: await store(projectFile(id, `thumb.${extension}`), thumbnail),
    };
    return { analysis, image };
  } finally {
    artwork.dispose();
  }
}
