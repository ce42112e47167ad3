import { useCallback } from 'react';
import { useApp } from '@/contexts/AppContext';
import { useLoaded } from './useLoaded';

export function useFileUri(path: string) {
  const { files } = useApp().services;
  return useLoaded(useCallback(() => files.uri(path), [files, path]));
}
