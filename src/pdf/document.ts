import type { Artwork } from '@/imaging';
import type { Graphics } from '@/services/graphics';
import type { FileData } from '@/services/types';
import type { Pace } from '@/tasks/pace';
import type { Layout } from '@/tiling/layout';
import { PdfFile, type Ref } from './file';
import { embedFooter } from './footer';
import { addPage } from './page';
import { openPictures } from './pictures';
import { textString } from './syntax';

export interface PdfJob {
  artwork: Artwork;
  layout: Layout;
  name: string;
  cutMarks: boolean;
}

interface PdfOutput {
  /** Called in order, and never while an earlier call is pending. */
  append(data: FileData): Promise<void>;
  /** Called as each page starts, counting from 1. */
  onSheet(n: number): void;
  pace: Pace;
}

/** Actual size, single-sided, on paper that matches the page. */
const PRINT_PREFERENCES =
  '<< /PrintScaling /None /Duplex /Simplex /PickTrayByPDFSize true >>';

/** Writes one page for each of the layout's pages, holding only a few. */
export async function writePdf(
  graphics: Graphics,
  { artwork, layout, name, cutMarks }: PdfJob,
  output: PdfOutput,
): Promise<void> {
  const file = new PdfFile(data => output.append(data));
  const parent = file.reserve();
  const footer = await embedFooter(graphics, file, layout, name);
  const style = { layout, footer, cutMarks, parent };

  const pages: Ref[] = [];
  const pace = () => output.pace(pages.length / layout.pages.length);
  const pictures = openPictures(graphics, artwork, layout);
  try {
    for (const tile of layout.pages) {
      output.onSheet(pages.length + 1);
      pages.push(await addPage(file, style, tile, await pictures.next(pace)));
      await pace();
    }
  } finally {
    await pictures.close();
  }

  file.add(
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.join(' ')}] >>`,
    parent,
  );
  await file.finish(
    file.add(
      `<< /Type /Catalog /Pages ${parent} /ViewerPreferences ${PRINT_PREFERENCES} >>`,
    ),
    file.add(`<< /Title ${textString(name)} /Producer (Trimspan) >>`),
  );
}
