import {
  Keyboard,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '@/theme';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for a finger, and visibly pressed. */
export function Touchable({ style, onPress, ...props }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      onPress={event => {
        // Moving on to another control ends the typing.
        Keyboard.dismiss();
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
