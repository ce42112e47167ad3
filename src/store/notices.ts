import { createStore } from 'zustand/vanilla';
import { UserError } from '@/UserError';

export const NO_SPACE = 'Not enough space to save this project.';
export const IMAGE_MISSING =
  'This project’s image is no longer on this device. Import it again to print it.';

/** The platforms give no code for a full disk, so any failed write reads as one. */
export const writing = <T>(write: Promise<T>) =>
  write.catch(() => {
    throw new UserError(NO_SPACE);
  });

export function messageFor(error: unknown, fallback: string) {
  if (error instanceof UserError) {
    return error.message;
  }
  console.warn(error);
  return fallback;
}

export interface Notice {
  message: string;
  tone: 'info' | 'error';
}

export function createNotices() {
  const store = createStore<{ notice: Notice | null }>(() => ({
    notice: null,
  }));
  return {
    store,
    show: (message: string, tone: Notice['tone'] = 'error') =>
      store.setState({ notice: { message, tone } }),
    dismiss: () => store.setState({ notice: null }),
  };
}

export type Notices = ReturnType<typeof createNotices>;
