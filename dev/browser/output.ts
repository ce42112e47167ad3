import type { Services } from '@/services/types';
import { files } from './files';
import { ask } from './systemDialog';

export const share: Services['share'] = async (path, fileName) => {
  const link = document.createElement('a');
  link.href = await files.uri(path);
  link.download = fileName;
  link.click();
};

export const print: Services['print'] = async ({ path }) => {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.src = await files.uri(path);
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);

  // A browser never tells the page how its print dialog ended.
  const answer = await ask('How did the print dialog end?', [
    'Cancelled',
    'Failed',
    'Sent',
  ]);
  frame.remove();
  if (answer === 'Failed') {
    throw new Error('The printer refused the job');
  }
  return answer === 'Sent' ? 'sent' : 'cancelled';
};
