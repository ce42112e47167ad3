import { createStore } from 'zustand/vanilla';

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
