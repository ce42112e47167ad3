import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/theme';
import type { Reading } from '@/tiling/typedInches';
import { millimetres } from '@/tiling/wording';
import { Field } from './Field';

const LEAST_WIDTH = 130;
/** Not a number yet, but no mistake either. */
const JUST_BEGUN = /^\s*[.,]?$/;

interface Props {
  label: string;
  inches: number;
  /** Shown to this many places, when the value has that many. */
  decimals?: 2 | 3;
  read: (text: string) => Reading;
  onChange: (inches: number) => void;
  /** Returns a way back to the present state, if that takes more than `onChange`. */
  checkpoint?: () => () => void;
  onError?: (label: string, error: string | undefined) => void;
}

interface Typing {
  text: string;
  error?: string;
  /** The value in use while this text shows. */
  inches: number;
  /** The last key was Backspace. */
  erasing: boolean;
  /** The state from before this entry. */
  start: { inches: number; restore: () => void };
}

/**
 * A length that applies as it is typed. Whenever the text is invalid, the
 * value from before the typing is back in use: "250" never leaves 25 behind.
 */
export function InchField({
  label,
  inches,
  decimals = 3,
  read,
  onChange,
  checkpoint = () => () => onChange(inches),
  onError,
}: Props) {
  const { fontScale } = useWindowDimensions();
  const [typing, setTyping] = useState<Typing | null>(null);
  const [seen, setSeen] = useState(inches);
  if (inches !== seen) {
    setSeen(inches);
    if (inches !== typing?.inches) {
      setTyping(null);
    }
  }

  const error = typing?.error;
  useEffect(() => onError?.(label, error), [onError, label, error]);

  const shown =
    typing?.text ?? inches.toFixed(decimals).replace(/(\.\d\d)0$/, '$1');

  function type(text: string) {
    // Typing on, or erasing on, continues an entry. Anything else begins the next.
    const continues = typing && (text.startsWith(shown) || typing.erasing);
    const hasApplied = continues && typing.inches !== typing.start.inches;
    const start = hasApplied ? typing.start : { inches, restore: checkpoint() };
    const entry = { text, start, erasing: text === shown.slice(0, -1) };

    const reading = read(text);
    if ('inches' in reading) {
      setTyping({ ...entry, inches: reading.inches });
      onChange(reading.inches);
      return;
    }
    setTyping({
      ...entry,
      inches: start.inches,
      error: JUST_BEGUN.test(text) ? undefined : reading.error,
    });
    if (hasApplied) {
      start.restore();
    }
  }

  return (
    <View style={[styles.field, { flexBasis: LEAST_WIDTH * fontScale }]}>
      <Field
        label={label}
        unit="in"
        hint={millimetres(inches)}
        inputMode="decimal"
        value={shown}
        error={error}
        onChangeText={type}
        onBlur={() => setTyping(last => (last?.error ? last : null))}
      />
    </View>
  );
}

/** Fields side by side, or one under another when the text is large. */
export const InchFields = ({ children }: { children: ReactNode }) => (
  <View style={styles.fields}>{children}</View>
);

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
