import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { NO_SPACE, UserError, writing } from '@/UserError';
import type { PickResult } from '../types';
import { copyContent, move, remove } from './disk';
import { fromFileUrl, isFileUrl } from './fileUrl';
import { pickedFile } from './pickedFile';
import { temporaryPath } from './temporary';

/** iOS has made a copy already, in an inbox that it soon empties. */
function fromInbox(uri: string, path: string) {
  const delivered = fromFileUrl(uri);
  return {
    obtain: () => writing(move(delivered, path)).then(() => path),
    discard: () => remove(delivered).then(() => remove(path)),
  };
}

/**
 * Android lends a stream. The picker's own `keepLocalCopy` would fail on an
 * empty file, leave half a copy behind, and can crash on a full disk.
 */
function fromProvider(uri: string, path: string) {
  return {
    async obtain() {
      await copyContent(uri, path).catch((error: Error) => {
        throw error.message.includes('ENOSPC')
          ? new UserError(NO_SPACE)
          : error;
      });
      return path;
    },
    discard: () => remove(path),
  };
}

export async function pickDocument(): Promise<PickResult> {
  try {
    // Any file may be picked, since a filter would go by name, not by content.
    const [{ uri, name, size }] = await pick();
    const source = isFileUrl(uri) ? fromInbox : fromProvider;
    const file = await pickedFile({
      name,
      statedSize: size,
      ...source(uri, temporaryPath('picked')),
    });
    return { outcome: 'picked', file };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return { outcome: 'cancelled' };
    }
    throw error;
  }
}
