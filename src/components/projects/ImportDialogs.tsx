import { useStore } from 'zustand';
import { Dialog } from '@/components/common/Dialog';
import { ImageOff, ImagePlus, Images } from '@/components/common/icons';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useApp } from '@/contexts/AppContext';
import { useDialogs } from '@/contexts/DialogContext';
import { useImport } from './useImport';

export function SourceDialog() {
  const { close } = useDialogs();
  const { photos, files } = useImport();
  return (
    <Dialog
      icon={ImagePlus}
      title="New project"
      body="Pick a JPG or PNG to print at full size."
      onClose={close}
      closesOnOutsideTap
      buttons={[
        photos,
        files,
        { label: 'Cancel', kind: 'plain', onPress: close },
      ]}
    />
  );
}

export function ImportDialog() {
  const { importer, services } = useApp();
  const { dismiss, cancel } = importer;
  const state = useStore(importer.store);
  const { files } = useImport();

  function openSettings() {
    dismiss();
    services.openSystemSettings().catch(console.warn);
  }

  switch (state.phase) {
    case 'working':
      return (
        <Dialog
          icon={ImagePlus}
          title="Preparing your image"
          body="Finding the ink and the edges."
          onClose={cancel}
          buttons={[{ label: 'Cancel', onPress: cancel }]}
        >
          <ProgressBar label="Import progress" fraction={state.fraction} />
        </Dialog>
      );
    case 'denied':
      return (
        <Dialog
          icon={Images}
          tone="warning"
          title="Allow photo access in Settings"
          body="Trimspan reads only the image you pick, and it never leaves this device. You can also pick it from Files."
          onClose={dismiss}
          buttons={[
            { label: 'Open Settings', kind: 'primary', onPress: openSettings },
            files,
            { label: 'Cancel', kind: 'plain', onPress: dismiss },
          ]}
        />
      );
    case 'refused':
      return (
        <Dialog
          icon={ImageOff}
          tone="danger"
          title="Image not imported"
          body={state.message}
          onClose={dismiss}
          buttons={[{ label: 'OK', kind: 'primary', onPress: dismiss }]}
        />
      );
    default:
      return null;
  }
}
