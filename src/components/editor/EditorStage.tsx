import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/common/Banner';
import { Ruler } from '@/components/common/icons';
import { useApp, useProject } from '@/contexts/AppContext';
import { useMeasured } from '@/hooks/useMeasured';
import { usePreview } from '@/hooks/usePreview';
import { space } from '@/theme';
import type { Layout } from '@/tiling/layout';
import { PosterCanvas, type CanvasControls } from './canvas/PosterCanvas';

interface Props {
  layout: Layout;
  canvas: Ref<CanvasControls>;
}

export function EditorStage({ layout, canvas }: Props) {
  const { exporter } = useApp();
  const project = useProject();
  const preview = usePreview(project.previewUri);
  const [frame, onLayout] = useMeasured();
  const exported = useStore(exporter.store, state => state.phase === 'ready');

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {frame && (
        <PosterCanvas
          ref={canvas}
          pixelW={project.pixelW}
          pixelH={project.pixelH}
          lockAxis={project.lockAxis}
          showGrid={project.showGrid}
          skipBlank={project.skipBlank}
          layout={layout}
          preview={preview}
          frame={frame}
        />
      )}
      {exported && project.status === 'ready' && (
        <View style={styles.reminder}>
          <Banner
            icon={Ruler}
            tone="accent"
            message={`Print at Actual Size / 100% on ${layout.paper.label} paper.`}
            onDismiss={exporter.dismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    pointerEvents: 'box-none',
  },
});
