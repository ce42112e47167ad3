import Share from 'react-native-share';
import { writing } from '@/UserError';
import { copy, documentPath } from './disk';
import { toFileUrl } from './fileUrl';
import { sharedPath } from './temporary';

/**
 * Shares a copy, because Android shares only from the cache and both platforms
 * use the file's own name. The copy stays until the next launch: on Android
 * the receiving app reads it after the sheet has closed.
 */
export async function share(path: string, fileName: string) {
  const shared = sharedPath(fileName);
  await writing(copy(documentPath(path), shared));
  await Share.open({
    url: toFileUrl(shared),
    type: 'application/pdf',
    failOnCancel: false,
  });
}
