/** The tables that a PDF reader needs from a TrueType font. */
const NEEDED = [
  'cvt ',
  'fpgm',
  'glyf',
  'head',
  'hhea',
  'hmtx',
  'loca',
  'maxp',
  'prep',
];

const HEADER_BYTES = 12;
const ENTRY_BYTES = 16;
const GLYPH_HEADER_BYTES = 10;
const LOCA_FORMAT_AT = 50;

// The flags of each part of a glyph that is built from others, such as ó.
const WIDE_OFFSETS = 0x01;
const ONE_SCALE = 0x08;
const MORE_PARTS = 0x20;
const TWO_SCALES = 0x40;
const MATRIX = 0x80;

type Tables = Record<string, Uint8Array>;

const view = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const padded = (length: number) => Math.ceil(length / 4) * 4;

function readTables(font: Uint8Array) {
  const data = view(font);
  const tables: Tables = {};
  for (let index = 0; index < data.getUint16(4); index++) {
    const entry = HEADER_BYTES + index * ENTRY_BYTES;
    const tag = String.fromCharCode(...font.subarray(entry, entry + 4));
    const start = data.getUint32(entry + 8);
    tables[tag] = font.subarray(start, start + data.getUint32(entry + 12));
  }
  return tables;
}

function writeTables(tables: Tables) {
  const tags = NEEDED.filter(tag => tag in tables);
  let start = HEADER_BYTES + tags.length * ENTRY_BYTES;
  const font = new Uint8Array(
    tags.reduce((size, tag) => size + padded(tables[tag].length), start),
  );
  const data = view(font);
  const searchDepth = Math.floor(Math.log2(tags.length));
  const searchBytes = ENTRY_BYTES << searchDepth;
  [
    1,
    0,
    tags.length,
    searchBytes,
    searchDepth,
    start - HEADER_BYTES - searchBytes,
  ].forEach((word, index) => data.setUint16(index * 2, word));
  tags.forEach((tag, index) => {
    const entry = HEADER_BYTES + index * ENTRY_BYTES;
    const { length } = tables[tag];
    font.set(
      Array.from(tag, char => char.charCodeAt(0)),
      entry,
    );
    font.set(tables[tag], start);
    let checksum = 0;
    for (let at = start; at < start + length; at += 4) {
      checksum += data.getUint32(at);
    }
    data.setUint32(entry + 4, checksum);
    data.setUint32(entry + 8, start);
    data.setUint32(entry + 12, length);
    start += padded(length);
  });
  return font;
}

function partsOf(outline: Uint8Array) {
  const data = view(outline);
  const parts: number[] = [];
  let more = outline.length > 0 && data.getInt16(0) < 0;
  for (let at = GLYPH_HEADER_BYTES; more;) {
    const flags = data.getUint16(at);
    const extra = (flag: number, bytes: number) => (flags & flag ? bytes : 0);
    parts.push(data.getUint16(at + 2));
    at += 6 + extra(WIDE_OFFSETS, 2);
    at += extra(ONE_SCALE, 2) + extra(TWO_SCALES, 4) + extra(MATRIX, 8);
    more = (flags & MORE_PARTS) > 0;
  }
  return parts;
}

/**
 * The bundled font without the outlines that a document does not use: a
 * twelfth of its size. Every glyph keeps its id.
 */
export function subsetFont(font: Uint8Array, ids: number[]) {
  const tables = readTables(font);
  if (view(tables.head).getInt16(LOCA_FORMAT_AT) !== 1) {
    throw new Error('The font must have 32-bit glyph offsets.');
  }
  const offsets = view(tables.loca);
  const outlineOf = (id: number) =>
    tables.glyf.subarray(
      offsets.getUint32(id * 4),
      offsets.getUint32(id * 4 + 4),
    );

  const kept = new Set([0, ...ids]);
  kept.forEach(id => partsOf(outlineOf(id)).forEach(part => kept.add(part)));

  const glyf = new Uint8Array(tables.glyf.length);
  const loca = new Uint8Array(tables.loca.length);
  const ends = view(loca.subarray(4));
  let end = 0;
  for (let id = 0; id < ends.byteLength / 4; id++) {
    if (kept.has(id)) {
      const outline = outlineOf(id);
      glyf.set(outline, end);
      end += outline.length;
    }
    ends.setUint32(id * 4, end);
  }
  return writeTables({ ...tables, loca, glyf: glyf.subarray(0, end) });
}
