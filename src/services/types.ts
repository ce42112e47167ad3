import type { Orientation, PaperSize } from '@/tiling/paper';
import type { Graphics } from './graphics';

export interface KeyValueStore {
  /** Null when the key is absent. A failed read rejects. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/**
 * Base64 lets an image go from Skia's encoder to the disk without a byte loop
 * in JavaScript.
 */
export type FileData = Uint8Array | { base64: string };

/**
 * Files under the app's document directory. Paths are relative to it and use
 * `/`. Whatever writes a file creates its folders, and rejects unless every
 * byte reached the disk.
 */
export interface FileStore {
  read(path: string): Promise<Uint8Array>;
  /** Replaces a file that is already there. */
  write(path: string, data: FileData): Promise<void>;
  /** Adds to the end of a file that `write` has started. */
  append(path: string, data: FileData): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Replaces a file that is already at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is not an error. */
  remove(path: string): Promise<void>;
  /** The names directly inside a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  /** An address that `Image` and Skia can load. Rejects for a missing file. */
  uri(path: string): Promise<string>;
}

/** A file that can be read in parts, so a bad one is refused unread. */
export interface ByteSource {
  size: number;
  /** Up to `length` bytes from `offset`; fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ByteSource {
  /** The file's name with its extension, or null where the picker has none. */
  name: string | null;
  /** Copies the file to a path in the `FileStore`. */
  copyTo(path: string): Promise<void>;
  /** Removes the picker's temporary copy. Never rejects. */
  release(): Promise<void>;
}

export type PickResult =
  | { outcome: 'picked'; file: PickedFile }
  | { outcome: 'cancelled' }
  | { outcome: 'denied' };

export type ImageSource = 'photos' | 'files';

export interface PrintJob {
  /** The PDF's path in the `FileStore`. */
  path: string;
  jobName: string;
  paper: PaperSize;
  orientation: Orientation;
}

/** Everything the app needs from the platform that it runs on. */
export interface Services {
  graphics: Graphics;
  keyValue: KeyValueStore;
  files: FileStore;
  /** May reject with a `UserError` that names the cause. */
  pickers: Record<ImageSource, () => Promise<PickResult>>;
  /** Opens the print dialog. A failed job rejects. */
  print(job: PrintJob): Promise<'sent' | 'cancelled'>;
  /** Opens the share sheet on a stored PDF, offered as `fileName`. */
  share(path: string, fileName: string): Promise<void>;
  /** Removes copies that the pickers and the share sheet have left behind. */
  clearTemporaryCopies(): Promise<void>;
  openSystemSettings(): Promise<void>;
  hapticTap(): void;
  /** Takes over the system's Back action until the returned function is called. */
  interceptBack(onBack: () => void): () => void;
  /** An ISO 3166 country code, such as `US`. */
  region: string;
  appVersion: string;
}
