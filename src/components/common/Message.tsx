import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '@/theme';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import type { Icon } from './icons';
import { Text } from './Text';

export interface MessageProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  body?: string;
  children?: ReactNode;
  buttons: ButtonProps[];
}

/** The content of every dialog, empty state and failure screen. */
export function Message({
  icon: Glyph,
  tone = 'accent',
  title,
  body,
  children,
  buttons,
}: MessageProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.message}>
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Glyph size={26} color={colors[tone]} />
      </View>
      <View style={styles.words}>
        <Text variant="heading" role="heading" style={styles.centred}>
          {title}
        </Text>
        {body !== undefined && (
          <Text color="textMuted" style={styles.centred}>
            {body}
          </Text>
        )}
      </View>
      {children}
      <ButtonRow buttons={buttons} stacked={buttons.length > 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.xl },
  disc: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.pill,
  },
  words: { gap: space.sm },
  centred: { textAlign: 'center' },
});
