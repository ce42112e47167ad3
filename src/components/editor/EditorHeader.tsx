import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import {
  ArrowLeft,
  Maximize,
  MoveUpLeft,
  Undo,
} from '@/components/common/icons';
import { useEditor, useProject } from '@/contexts/AppContext';
import { sizeOf } from '@/store/revise';

const LABELS_FROM_WIDTH = 700;

export function EditorHeader({ onFitView }: { onFitView: () => void }) {
  const editor = useEditor();
  const project = useProject();
  const navigation = useNavigation();
  const canUndo = useStore(editor.store, state => state.beforeGesture !== null);
  const { width, fontScale } = useWindowDimensions();
  const iconOnly = width / fontScale < LABELS_FROM_WIDTH;

  return (
    <Header
      title={project.name}
      leading={
        <Button
          label="Back"
          kind="plain"
          icon={ArrowLeft}
          iconOnly
          onPress={navigation.goBack}
        />
      }
    >
      {canUndo && (
        <Button
          label="Undo"
          icon={Undo}
          iconOnly={iconOnly}
          onPress={editor.undoGesture}
        />
      )}
      {project.offsetXIn + project.offsetYIn > 0 && (
        <Button
          label="Reset position"
          kind="plain"
          icon={MoveUpLeft}
          iconOnly={iconOnly}
          onPress={() => editor.place({ xIn: 0, yIn: 0, ...sizeOf(project) })}
        />
      )}
      <Button
        label="Fit view"
        kind="plain"
        icon={Maximize}
        iconOnly={iconOnly}
        onPress={onFitView}
      />
    </Header>
  );
}
