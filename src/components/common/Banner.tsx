import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Announced } from './Announced';
import { Button } from './Button';
import { X, type Icon } from './icons';

interface Props {
  icon: Icon;
  tone: Tone;
  message: string;
  onDismiss: () => void;
}

export function Banner({ icon: Glyph, tone, message, onDismiss }: Props) {
  const { colors } = useTheme();
  const tint = {
    backgroundColor: colors[`${tone}Tint`],
    borderColor: colors[tone],
  };
  return (
    <View style={[styles.banner, tint]}>
      <View>
        <Glyph size={20} color={colors[tone]} />
      </View>
      <Announced variant="strong" style={styles.message}>
        {message}
      </Announced>
      <Button
        label="Dismiss"
        kind="plain"
        icon={X}
        iconOnly
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: space.md,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  message: { flexShrink: 1, paddingVertical: space.xs },
});
