import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Hint, Text } from '@/components/common/Text';
import { bringBack, leaveOut } from '@/store/trimDraft';
import { space } from '@/theme';
import { leftOutNote, straysNote } from './markNotes';
import type { Trimming } from './useTrimDraft';

const Notice = ({
  title,
  help,
  ...button
}: { title: string; help: string } & ButtonProps) => (
  <View style={styles.notice}>
    <View style={styles.words}>
      <Text variant="label">{title}</Text>
      <Hint>{help}</Hint>
    </View>
    <Button {...button} />
  </View>
);

export const MarkNotices = ({
  trimming: { draft, setDraft, marks },
}: {
  trimming: Trimming;
}) => (
  <>
    {marks.strays.length > 0 && (
      <Notice
        title={straysNote(marks.strays.length)}
        help="Tap a red ring to leave its mark out."
        label="Leave out"
        onPress={() => setDraft(marks.strays.reduce(leaveOut, draft))}
      />
    )}
    {marks.leftOut.length > 0 && (
      <Notice
        title={leftOutNote(marks.leftOut.length)}
        help="Tap a yellow ring to bring its mark back."
        label="Keep all"
        onPress={() => setDraft(marks.leftOut.reduce(bringBack, draft))}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
