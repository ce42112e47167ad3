import { View } from 'react-native';
import { useApp } from '@/contexts/AppContext';
import { radius, space, themedStyles, useTheme } from '@/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const capitalised = (word: string) =>
  word[0].toUpperCase() + word.slice(1);

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
  labelOf?: (option: T) => string;
  /** Shown on the chosen chip. */
  icon?: Icon;
}

/** A radio group. */
export function Chips<T extends string>({
  label,
  options,
  value,
  onChange,
  labelOf = capitalised,
  icon: Glyph,
}: Props<T>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { services } = useApp();

  function choose(option: T) {
    if (option !== value) {
      services.hapticTap();
      onChange(option);
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => choose(option)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {chosen && Glyph && <Glyph size={14} color={colors.accent} />}
            <Text variant="label" color={chosen ? 'accent' : 'text'}>
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
