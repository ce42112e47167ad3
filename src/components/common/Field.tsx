import { useContext, useRef, useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  fonts,
  radius,
  space,
  themedStyles,
  type,
  useTheme,
} from '@/theme';
import { Announced } from './Announced';
import { KeepInView } from './FormScroll';
import { Hint, MAX_TEXT_SCALE, Text } from './Text';

interface Props extends Omit<TextInputProps, 'onBlur' | 'onFocus' | 'style'> {
  label: string;
  hint?: string;
  unit?: string;
  error?: string | null;
  onBlur?: () => void;
}

export function Field({ label, hint, unit, error, onBlur, ...input }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const keepInView = useContext(KeepInView);
  const field = useRef<View>(null);
  const [focused, setFocused] = useState(false);

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <View style={styles.caption}>
        <Text variant="label" color="textMuted" aria-hidden>
          {label}
        </Text>
        {!!hint && <Hint>{hint}</Hint>}
      </View>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          selectTextOnFocus
          disableFullscreenUI
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          cursorColor={colors.accent}
          style={styles.input}
          onFocus={() => {
            setFocused(true);
            keepInView(field.current);
          }}
          onBlur={() => {
            setFocused(false);
            keepInView(null);
            onBlur?.();
          }}
          {...input}
        />
        {!!unit && (
          <Text color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      {!!error && (
        <Announced variant="detail" color="danger">
          {error}
        </Announced>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: space.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: type.title.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { marginRight: space.md },
}));
