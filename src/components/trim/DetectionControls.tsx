import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Chips } from '@/components/common/Chips';
import { Section } from '@/components/common/Section';
import { Hint } from '@/components/common/Text';
import { refind } from '@/store/trimDraft';
import { TOUCH, useTheme } from '@/theme';
import { MAX_SENSITIVITY, TRIM_MODES } from '@/trim';
import type { Trimming } from './useTrimDraft';

const MODE_HELP = {
  auto: 'Sees through paper tone, shadows and dust.',
  exact: 'Keeps every pixel that is not white or clear.',
};

export function DetectionControls({
  trimming: { draft, setDraft },
}: {
  trimming: Trimming;
}) {
  const { colors } = useTheme();
  const { settings } = draft;
  return (
    <>
      <Section title="Find the edges">
        <Chips
          label="Find the edges"
          options={TRIM_MODES}
          value={settings.mode}
          onChange={mode => setDraft(refind(draft, { mode }))}
        />
        <Hint>{MODE_HELP[settings.mode]}</Hint>
      </Section>
      {settings.mode === 'auto' && (
        <Section title="Sensitivity">
          <View>
            <Slider
              aria-label="Sensitivity"
              aria-valuenow={settings.sensitivity}
              minimumValue={0}
              maximumValue={MAX_SENSITIVITY}
              step={1}
              tapToSeek
              value={settings.sensitivity}
              onValueChange={sensitivity =>
                setDraft(last =>
                  sensitivity === last.settings.sensitivity
                    ? last
                    : refind(last, { sensitivity }),
                )
              }
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.outline}
              thumbTintColor={colors.accent}
              style={styles.slider}
            />
            <View style={styles.ends}>
              <Hint>Trim more</Hint>
              <Hint>Keep more</Hint>
            </View>
          </View>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
