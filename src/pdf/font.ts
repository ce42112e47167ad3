import { required, using } from '@/imaging/pixels';
import type { Graphics } from '@/services/graphics';
import type { FileData } from '@/services/types';
import { sizeOf, type PdfFile } from './file';
import { hex16, pdf, utf16Hex } from './syntax';

/** PDF measures glyphs in thousandths of the type size. */
const EM = 1000;

const FACE = '/Inter-Regular';
const METRICS =
  '/Flags 32 /FontBBox [-740 -320 2590 1110] /ItalicAngle 0 ' +
  '/Ascent 969 /Descent -241 /CapHeight 728 /StemV 88';

/** The app's face, and the glyphs that it has for a document's characters. */
export interface Font {
  file: FileData;
  glyphs: Map<string, { id: number; width: number }>;
}

export async function loadFont(
  graphics: Graphics,
  characters: string,
): Promise<Font> {
  const { skia } = graphics;
  const file = await graphics.readFont();
  const data =
    'base64' in file
      ? skia.Data.fromBase64(file.base64)
      : skia.Data.fromBytes(file);
  const typeface = using(data, () =>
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

export const textWidth = (font: Font, text: string, sizePt: number) =>
  glyphsOf(font, text).reduce((sum, { width }) => sum + width, 0) *
  (sizePt / EM);

/** `text` as the operand of `Tj`. */
export const encodeText = (font: Font, text: string) =>
  `<${glyphsOf(font, text)
    .map(({ id }) => hex16(id))
    .join('')}>`;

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

export async function embedFont(file: PdfFile, font: Font) {
  const program = await file.addBinary(
    `/Length1 ${sizeOf(font.file)}`,
    font.file,
  );
  const descriptor = file.add(
    `<< /Type /FontDescriptor /FontName ${FACE} ${METRICS} /FontFile2 ${program} >>`,
  );
  const widths = Array.from(
    font.glyphs.values(),
    ({ id, width }) => pdf`${id} [${width}]`,
  );
  const glyphSet = file.add(
    `<< /Type /Font /Subtype /CIDFontType2 /BaseFont ${FACE} ` +
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ' +
      `/FontDescriptor ${descriptor} /CIDToGIDMap /Identity /W [${widths.join(' ')}] >>`,
  );
  const toUnicode = file.addText(unicodeMap(font));
  return file.add(
    `<< /Type /Font /Subtype /Type0 /BaseFont ${FACE} /Encoding /Identity-H ` +
      `/DescendantFonts [${glyphSet}] /ToUnicode ${toUnicode} >>`,
  );
}
