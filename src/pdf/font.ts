import { required, using } from '@/imaging/pixels';
import type { Graphics } from '@/services/graphics';
import type { PdfFile } from './file';
import { subsetFont } from './subset';
import { hex16, pdf, utf16Hex } from './syntax';

/** The one size of type, its line's height, and the part below the baseline. */
export const TEXT_PT = 6.5;
export const LINE_PT = 9.5;
export const DESCENT_PT = 2;

/** PDF measures glyphs in thousandths of the type size. */
const EM = 1000;

/** Six capitals and a plus sign mark a subset. */
const FACE = '/FOOTER+Inter-Regular';
const METRICS =
  '/Flags 32 /FontBBox [-739 -323 2584 1108] /ItalicAngle 0 ' +
  '/Ascent 969 /Descent -241 /CapHeight 728 /StemV 88';

/** The app's face, and the glyphs that it has for a document's characters. */
export interface Font {
  file: Uint8Array;
  glyphs: Map<string, { id: number; width: number }>;
}

export async function loadFont(
  graphics: Graphics,
  characters: string,
): Promise<Font> {
  const { skia } = graphics;
  const file = await graphics.readFont();
  const typeface = using(skia.Data.fromBytes(file), data =>
    required(skia.Typeface.MakeFreeTypeFaceFromData(data), 'read the font'),
  );
  const glyphs: Font['glyphs'] = new Map();
  using(
    using(typeface, () => skia.Font(typeface, EM)),
    font => {
      for (const character of new Set(characters)) {
        const [id] = font.getGlyphIDs(character, 1);
        if (id > 0) {
          glyphs.set(character, { id, width: font.getGlyphWidths([id])[0] });
        }
      }
    },
  );
  return { file, glyphs };
}

const glyphsOf = ({ glyphs }: Font, text: string) =>
  Array.from(text).flatMap(character => glyphs.get(character) ?? []);

export const textWidth = (font: Font, text: string) =>
  glyphsOf(font, text).reduce((sum, { width }) => sum + width, 0) *
  (TEXT_PT / EM);

export function showText(
  font: Font,
  text: string,
  x: number,
  baseline: number,
) {
  const ids = glyphsOf(font, text).map(({ id }) => hex16(id));
  return pdf`BT /Footer ${TEXT_PT} Tf ${x} ${baseline} Td <${ids.join('')}> Tj ET`;
}

/** Maps glyphs back to characters, so that the text can be found and copied. */
const unicodeMap = ({ glyphs }: Font) =>
  [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...Array.from(
      glyphs,
      ([character, { id }]) =>
        `1 beginbfchar <${hex16(id)}> <${utf16Hex(character)}> endbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');

/** Writes the font, and returns its entry for a page's resources. */
export async function embedFont(file: PdfFile, font: Font) {
  const glyphs = Array.from(font.glyphs.values());
  const subset = subsetFont(
    font.file,
    glyphs.map(({ id }) => id),
  );
  const program = await file.addBinary(`/Length1 ${subset.length}`, subset);
  const descriptor = file.add(
    `<< /Type /FontDescriptor /FontName ${FACE} ${METRICS} /FontFile2 ${program} >>`,
  );
  const widths = glyphs.map(({ id, width }) => pdf`${id} [${width}]`);
  const glyphSet = file.add(
    `<< /Type /Font /Subtype /CIDFontType2 /BaseFont ${FACE} ` +
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ' +
      `/FontDescriptor ${descriptor} /CIDToGIDMap /Identity /W [${widths.join(' ')}] >>`,
  );
  const toUnicode = file.addText(unicodeMap(font));
  const composite = file.add(
    `<< /Type /Font /Subtype /Type0 /BaseFont ${FACE} /Encoding /Identity-H ` +
      `/DescendantFonts [${glyphSet}] /ToUnicode ${toUnicode} >>`,
  );
  return `/Footer ${composite}`;
}
