import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, radius, space, useTheme, type Colors } from '@/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Look {
  ink: keyof Colors;
  fill?: keyof Colors;
}

const LOOKS = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'text', fill: 'raised' },
  danger: { ink: 'danger', fill: 'dangerTint' },
  plain: { ink: 'text' },
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: Icon;
  /** Shows the icon alone; the label is still its accessible name. */
  iconOnly?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon: Glyph,
  iconOnly,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { ink, fill }: Look = LOOKS[kind];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !iconOnly && styles.labelled,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {Glyph && <Glyph size={iconOnly ? 22 : 18} color={colors[ink]} />}
      {!iconOnly && (
        <Text variant="strong" color={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.md,
  },
  labelled: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
