import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';

interface Props {
  buttons: ButtonProps[];
  /** One under another, as in a menu. */
  stacked?: boolean;
}

/** Buttons that share a width, and wrap when their text needs the room. */
export function ButtonRow({ buttons, stacked }: Props) {
  return (
    <View style={[styles.buttons, !stacked && styles.row]}>
      {buttons.map(button => (
        <Button
          key={button.label}
          style={!stacked && styles.share}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignSelf: 'stretch', gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  share: { flexGrow: 1, minWidth: '45%' },
});
