import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { AppStore } from '@/store/app';
import type { Editor } from '@/store/editor';

export const AppContext = createContext<AppStore | null>(null);
export const EditorContext = createContext<Editor | null>(null);

function useProvided<T>(context: Context<T | null>) {
  const value = useContext(context);
  if (!value) {
    throw new Error('This component is outside its provider');
  }
  return value;
}

export const useApp = () => useProvided(AppContext);
export const useEditor = () => useProvided(EditorContext);

/** The open project, as it is now. */
export const useProject = () =>
  useStore(useApp().library.store, useEditor().project);
