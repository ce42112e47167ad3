import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useApp } from '@/contexts/AppContext';
import { radius, space, themedStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KNOB = 22;
const TRAVEL = 20;

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row takes the tap. */
export function Toggle({ label, value, onChange }: Props) {
  const styles = useStyles();
  const { services } = useApp();
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? TRAVEL : 0, { duration: 120 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => {
        services.hapticTap();
        onChange(!value);
      }}
    >
      <Text style={styles.label}>{label}</Text>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.knob, slide]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: {
    padding: 3,
    paddingRight: 3 + TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
