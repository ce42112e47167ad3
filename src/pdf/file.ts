import { byteLength } from 'base64-js';
import type { FileData } from '@/services/types';

/** How one object points at another, such as `7 0 R`. */
export type Ref = `${number} 0 R`;

/** The second line's high bytes tell other programs that the file is binary. */
const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';

const sizeOf = (data: FileData) =>
  'base64' in data ? byteLength(data.base64) : data.length;

/**
 * A PDF written front to back. It remembers only where each object starts, and
 * hands binary data on without looking inside it.
 */
export class PdfFile {
  private readonly append: (data: FileData) => Promise<void>;
  private readonly offsets: number[] = [];
  private written = 0;
  /** Source waiting for the next write, one byte to a character. */
  private pending = HEADER;

  constructor(append: (data: FileData) => Promise<void>) {
    this.append = append;
  }

  /** Names an object that will be added later. */
  reserve(): Ref {
    return `${this.offsets.push(0)} 0 R`;
  }

  add(source: string, ref = this.reserve()) {
    this.begin(ref);
    this.pending += `${source}\nendobj\n`;
    return ref;
  }

  addText(text: string) {
    return this.add(`<< /Length ${text.length} >>\nstream\n${text}\nendstream`);
  }

  async addBinary(entries: string, data: FileData) {
    const ref = this.reserve();
    this.begin(ref);
    this.pending += `<< ${entries} /Length ${sizeOf(data)} >>\nstream\n`;
    await this.flush();
    await this.write(data);
    this.pending = '\nendstream\nendobj\n';
    return ref;
  }

  addJpeg(width: number, height: number, jpeg: FileData) {
    return this.addBinary(
      `/Type /XObject /Subtype /Image /Width ${width} /Height ${height} ` +
        '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
      jpeg,
    );
  }

  async finish(catalog: Ref, info: Ref) {
    const size = this.offsets.length + 1;
    const rows = this.offsets.map(
      offset => `${String(offset).padStart(10, '0')} 00000 n \n`,
    );
    this.pending +=
      `xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}` +
      `trailer\n<< /Size ${size} /Root ${catalog} /Info ${info} >>\n` +
      `startxref\n${this.position}\n%%EOF\n`;
    await this.flush();
  }

  private get position() {
    return this.written + this.pending.length;
  }

  private begin(ref: Ref) {
    const id = parseInt(ref, 10);
    this.offsets[id - 1] = this.position;
    this.pending += `${id} 0 obj\n`;
  }

  private flush() {
    const bytes = Uint8Array.from(this.pending, char => char.charCodeAt(0));
    this.pending = '';
    return this.write(bytes);
  }

  private write(data: FileData) {
    this.written += sizeOf(data);
    return this.append(data);
  }
}
