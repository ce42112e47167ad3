import RNPrint from 'react-native-print';
import type { Services } from '../types';
import { documentPath } from './disk';

/** `paperSize` and the cancelled result come from the patch in patches/. */
export const print: Services['print'] = async job => {
  const sentJobName: string | null | undefined = await RNPrint.print({
    // A plain path: Android hands any URL to its HTTP client.
    filePath: documentPath(job.path),
    jobName: job.jobName,
    paperSize: { width: job.paper.widthPt, height: job.paper.heightPt },
    isLandscape: job.orientation === 'landscape',
  });
  return typeof sentJobName === 'string' ? 'sent' : 'cancelled';
};
