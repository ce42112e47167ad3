import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Header } from '@/components/common/Header';
import { RotateCcw } from '@/components/common/icons';
import { Hint, Text } from '@/components/common/Text';
import { Workspace } from '@/components/common/Workspace';
import { DetectionControls } from '@/components/trim/DetectionControls';
import { KeepScale } from '@/components/trim/KeepScale';
import { MarkNotices } from '@/components/trim/MarkNotices';
import { Nudges } from '@/components/trim/Nudges';
import { TrimStage } from '@/components/trim/TrimStage';
import { useTrimDraft } from '@/components/trim/useTrimDraft';
import { useEditor } from '@/contexts/AppContext';
import { useMeasured } from '@/hooks/useMeasured';
import { AUTO_TRIM, refind } from '@/store/trimDraft';
import { dimensions } from '@/tiling/wording';

export function TrimScreen() {
  const editor = useEditor();
  const navigation = useNavigation();
  const [frame, onLayout] = useMeasured();
  const trimming = useTrimDraft();
  const { draft, setDraft, result } = trimming;

  function finish() {
    editor.applyTrim(draft);
    navigation.goBack();
  }

  return (
    <Workspace
      header={
        <Header title="Adjust trim">
          <Button
            label="Reset"
            kind="plain"
            icon={RotateCcw}
            onPress={() => setDraft(refind(draft, AUTO_TRIM))}
          />
        </Header>
      }
      stage={
        <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
          {frame && <TrimStage trimming={trimming} frame={frame} />}
        </View>
      }
      columns={[
        <>
          <DetectionControls trimming={trimming} />
          <MarkNotices trimming={trimming} />
        </>,
        <>
          <Nudges trimming={trimming} />
          <KeepScale
            project={result}
            onChange={keepScale => setDraft({ ...draft, keepScale })}
          />
        </>,
      ]}
      summary={
        <>
          <Text variant="strong" role="status">
            Prints at {dimensions(result.artworkWIn, result.artworkHIn, 2)}
          </Text>
          <Hint>
            {draft.box.w} × {draft.box.h} px of {draft.image.w} ×{' '}
            {draft.image.h}
          </Hint>
        </>
      }
      actions={
        <ButtonRow
          buttons={[
            { label: 'Cancel', onPress: navigation.goBack },
            { label: 'Done', kind: 'primary', onPress: finish },
          ]}
        />
      }
    />
  );
}
