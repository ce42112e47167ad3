import { useStore } from 'zustand';
import { Dialog } from '@/components/common/Dialog';
import {
  CircleAlert,
  FileText,
  TriangleAlert,
} from '@/components/common/icons';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useApp } from '@/contexts/AppContext';

export function ExportDialog() {
  const { store, run, cancel } = useApp().exporter;
  const state = useStore(store);
  const cancelButton = { label: 'Cancel', onPress: cancel };

  switch (state.phase) {
    case 'confirming':
      return (
        <Dialog
          icon={TriangleAlert}
          tone="warning"
          title={`This layout needs ${state.pages} sheets`}
          body="Larger paper, less overlap or a smaller size would take fewer."
          onClose={cancel}
          buttons={[
            cancelButton,
            {
              label: 'Continue',
              kind: 'primary',
              onPress: () => run(state.request),
            },
          ]}
        />
      );
    case 'building':
      return (
        <Dialog
          icon={FileText}
          title="Building your PDF"
          body={`sheet ${state.sheet} of ${state.pages}`}
          onClose={cancel}
          buttons={[cancelButton]}
        >
          <ProgressBar
            label="Export progress"
            fraction={state.sheet / (state.pages + 1)}
          />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          icon={CircleAlert}
          tone="danger"
          title={
            state.request.purpose === 'print'
              ? 'Printing failed'
              : 'Export failed'
          }
          body={state.message}
          onClose={cancel}
          buttons={[
            cancelButton,
            {
              label: 'Retry',
              kind: 'primary',
              onPress: () => run(state.request),
            },
          ]}
        />
      );
    default:
      return null;
  }
}
