import { Text as NativeText, type TextProps } from 'react-native';
import { type, useTheme, type Colors } from '@/theme';

/** Beyond double size, the Editor would have no room left for its canvas. */
export const MAX_TEXT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: keyof Colors;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[type[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

export const Hint = (props: Props) => (
  <Text variant="detail" color="textMuted" {...props} />
);
