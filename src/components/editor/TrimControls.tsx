import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announced } from '@/components/common/Announced';
import { Button } from '@/components/common/Button';
import { Crop } from '@/components/common/icons';
import { Hint } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { KeepScale } from '@/components/trim/KeepScale';
import { leftOutNote, straysNote } from '@/components/trim/markNotes';
import { useEditor, useProject } from '@/contexts/AppContext';
import {
  marksOf,
  startDraft,
  trimChange,
  type TrimDraft,
} from '@/store/trimDraft';
import { space } from '@/theme';

function describe(draft: TrimDraft, trimEnabled: boolean) {
  const { leftOut, strays } = marksOf(draft);
  if (!trimEnabled && trimChange(draft).trimEnabled) {
    return 'This image has a border, which counts towards its size.';
  }
  if (strays.length) {
    return straysNote(strays.length);
  }
  if (!trimEnabled) {
    return 'The size is that of the whole image.';
  }
  return leftOut.length
    ? leftOutNote(leftOut.length)
    : 'The size is that of the trimmed artwork.';
}

export function TrimControls() {
  const editor = useEditor();
  const project = useProject();
  const navigation = useNavigation();
  const [refused, setRefused] = useState(false);
  const note = useMemo(
    () => describe(startDraft(project, editor.analysis), project.trimEnabled),
    [project, editor],
  );

  return (
    <View>
      <Toggle
        label="Trim white borders"
        value={project.trimEnabled}
        onChange={on => setRefused(editor.setTrim(on) !== on)}
      />
      <View style={styles.row}>
        {refused && !project.trimEnabled ? (
          <Announced variant="label" color="warning" style={styles.note}>
            Nothing to trim.
          </Announced>
        ) : (
          <Hint style={styles.note}>{note}</Hint>
        )}
        <Button
          label="Adjust"
          icon={Crop}
          onPress={() => navigation.navigate('Trim')}
        />
      </View>
      <KeepScale project={project} onChange={editor.setKeepScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  note: { flex: 1 },
});
