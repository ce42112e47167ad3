import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ImageOff } from '@/components/common/icons';
import { MessagePage } from '@/components/common/MessagePage';
import { EditorContext, useApp } from '@/contexts/AppContext';
import { useLoaded } from '@/hooks/useLoaded';
import type { Editor } from '@/store/editor';
import { useTheme } from '@/theme';
import { messageFor } from '@/UserError';

const close = (editor: Editor) => editor.close();

/** Keeps a project open for its screens, and saves it when they are left. */
export function OpenProject({
  id,
  children,
}: {
  id: string;
  children: ReactNode;
}) {
  const app = useApp();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { value: editor, error } = useLoaded(
    useCallback(() => app.openEditor(id), [app, id]),
    close,
  );

  if (editor) {
    return <EditorContext value={editor}>{children}</EditorContext>;
  }
  return error ? (
    <MessagePage
      icon={ImageOff}
      tone="danger"
      title="This project cannot be opened"
      body={messageFor(
        error,
        'Its files could not be read. Go back and try again.',
      )}
      buttons={[
        {
          label: 'Back to Projects',
          kind: 'primary',
          onPress: navigation.goBack,
        },
      ]}
    />
  ) : (
    <ActivityIndicator
      aria-label="Opening project"
      color={colors.accent}
      style={StyleSheet.absoluteFill}
    />
  );
}
