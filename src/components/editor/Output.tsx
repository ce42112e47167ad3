import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Printer, Share } from '@/components/common/icons';
import { Hint, Text } from '@/components/common/Text';
import { useApp, useEditor } from '@/contexts/AppContext';
import type { ExportRequest } from '@/store/exporter';
import type { Layout } from '@/tiling/layout';
import { readout } from '@/tiling/wording';

export function Readout({ layout }: { layout: Layout }) {
  const failing = useStore(useApp().library.store, state => state.failing);
  return (
    <>
      <Text variant="strong" role="status" aria-live="polite">
        {readout(layout)}
      </Text>
      {layout.pages.length ? (
        <Hint>
          {layout.paper.label} paper, {layout.orientation}
        </Hint>
      ) : (
        <Hint color="warning">
          Every sheet is blank. Turn off Skip blank sheets to print them anyway.
        </Hint>
      )}
      {failing && (
        <Hint color="danger">
          Your last changes are not saved yet. Free some space.
        </Hint>
      )}
    </>
  );
}

export function OutputButtons({ disabled }: { disabled: boolean }) {
  const editor = useEditor();
  const output = (purpose: ExportRequest['purpose']) => () => {
    Keyboard.dismiss();
    void editor.output(purpose);
  };
  return (
    <ButtonRow
      buttons={[
        { label: 'Print', icon: Printer, disabled, onPress: output('print') },
        {
          label: 'Export PDF',
          icon: Share,
          kind: 'primary',
          disabled,
          onPress: output('share'),
        },
      ]}
    />
  );
}
