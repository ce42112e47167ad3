import { useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Workspace } from '@/components/common/Workspace';
import type { CanvasControls } from '@/components/editor/canvas/PosterCanvas';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { EditorStage } from '@/components/editor/EditorStage';
import { OptionToggle } from '@/components/editor/OptionToggle';
import { OutputButtons, Readout } from '@/components/editor/Output';
import { SheetControls } from '@/components/editor/SheetControls';
import { SizeControls } from '@/components/editor/SizeControls';
import { TrimControls } from '@/components/editor/TrimControls';
import { useApp, useEditor } from '@/contexts/AppContext';

export function EditorScreen() {
  const layout = useStore(useApp().library.store, useEditor().layout);
  const canvas = useRef<CanvasControls>(null);

  return (
    <Workspace
      header={<EditorHeader onFitView={() => canvas.current?.fitView()} />}
      stage={<EditorStage layout={layout} canvas={canvas} />}
      columns={[
        <>
          <SizeControls />
          <View>
            <TrimControls />
            <OptionToggle label="Mirror" option="mirrored" />
            <OptionToggle label="Show grid" option="showGrid" />
          </View>
        </>,
        <SheetControls />,
      ]}
      summary={<Readout layout={layout} />}
      actions={<OutputButtons disabled={!layout.pages.length} />}
    />
  );
}
