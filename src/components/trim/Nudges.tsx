import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { capitalised } from '@/components/common/Chips';
import {
  ChevronDown,
  ChevronLeft,
  ChevronRight,
  ChevronUp,
} from '@/components/common/icons';
import { Section } from '@/components/common/Section';
import { Hint, Text } from '@/components/common/Text';
import { space } from '@/theme';
import { axisOf, edgesOf, SIDES } from '@/tiling/edges';
import type { Trimming } from './useTrimDraft';

const STEPS = {
  x: [
    { way: 'left', icon: ChevronLeft, pixels: -1 },
    { way: 'right', icon: ChevronRight, pixels: 1 },
  ],
  y: [
    { way: 'up', icon: ChevronUp, pixels: -1 },
    { way: 'down', icon: ChevronDown, pixels: 1 },
  ],
};

export const Nudges = ({
  trimming: { draft, box, nudge },
}: {
  trimming: Trimming;
}) => (
  <Section title="Nudge by one pixel">
    {SIDES.map(side => (
      <View
        key={side}
        role="group"
        aria-label={`${capitalised(side)} side`}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text>{capitalised(side)}</Text>
          <Hint>
            {Math.abs(edgesOf(box)[side] - edgesOf(draft.image)[side])} px off
          </Hint>
        </View>
        {STEPS[axisOf(side)].map(({ way, icon, pixels }) => (
          <Button
            key={way}
            label={`Move ${side} edge ${way}`}
            icon={icon}
            iconOnly
            onPress={() => nudge([side], pixels)}
          />
        ))}
      </View>
    ))}
  </Section>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: space.xs,
  },
});
