import { useCallback } from 'react';
import { useApp } from '@/contexts/AppContext';
import { loadPreview } from '@/imaging';
import { useLoaded } from './useLoaded';

/** Waits out any frame that is still queued with the image in it. */
export const disposeLater = (image: { dispose(): void }) => {
  setTimeout(() => image.dispose(), 1000);
};

export function usePreview(path: string) {
  const { graphics, files } = useApp().services;
  const load = useCallback(
    async () => loadPreview(graphics, await files.uri(path)),
    [graphics, files, path],
  );
  return useLoaded(load, disposeLater).value ?? null;
}
