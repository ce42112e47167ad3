import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Dialog } from '@/components/common/Dialog';
import { TriangleAlert } from '@/components/common/icons';
import { MessagePage } from '@/components/common/MessagePage';
import { useApp } from '@/contexts/AppContext';

/** Shows the app only once its data has been read, so that none is overwritten. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const app = useApp();
  switch (useStore(app.store, state => state.phase)) {
    case 'loading':
      return null;
    case 'ready':
      return children;
    case 'unreadable':
      return (
        <MessagePage
          icon={TriangleAlert}
          tone="warning"
          title="Your projects could not be read"
          body="Nothing has been changed or removed. If it happens again, restart the device."
          buttons={[{ label: 'Retry', kind: 'primary', onPress: app.launch }]}
        />
      );
    case 'newer':
      return (
        <MessagePage
          icon={TriangleAlert}
          tone="warning"
          title="Update Trimspan to continue"
          body="Your projects were saved by a newer version. They are untouched, and will open once you update."
          buttons={[]}
        />
      );
  }
}

export function SetAsideDialog() {
  const { store, acknowledgeSetAside } = useApp();
  return (
    useStore(store, state => state.setAside) && (
      <Dialog
        icon={TriangleAlert}
        tone="warning"
        title="Some projects could not be read"
        body="Their saved details were damaged, so they have been set aside. No image was removed, and any other projects are as you left them."
        onClose={acknowledgeSetAside}
        buttons={[
          { label: 'OK', kind: 'primary', onPress: acknowledgeSetAside },
        ]}
      />
    )
  );
}
