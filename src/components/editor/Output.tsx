import { useStore } from 'zustand';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Printer, Share } from '@/components/common/icons';
import { Hint, Text } from '@/components/common/Text';
import { useApp, useEditor } from '@/contexts/AppContext';
import { ALL_BLANK } from '@/store/exporter';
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
        <Hint color="warning">{ALL_BLANK}</Hint>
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
  const { output } = useEditor();
  return (
    <ButtonRow
      buttons={[
        {
          label: 'Print',
          icon: Printer,
          disabled,
          onPress: () => output('print'),
        },
        {
          label: 'Export PDF',
          icon: Share,
          kind: 'primary',
          disabled,
          onPress: () => output('share'),
        },
      ]}
    />
  );
}
