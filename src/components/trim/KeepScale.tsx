import { View } from 'react-native';
import { Hint } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { scaleChange, type Sized } from '@/store/revise';

interface Props {
  project: Sized;
  onChange: (keepScale: boolean) => void;
}

/** Says what trimming did to the drawing's scale, and offers to hold it. */
export function KeepScale({ project, onChange }: Props) {
  const change = scaleChange(project);
  // A third decimal shows a change that is small per inch but adds up over a pattern.
  const inches = change.toFixed(Math.abs(change - 1) < 0.01 ? 3 : 2);
  const changed = Number(inches) !== 1;
  if (!changed && !project.trimEnabled && !project.keepScale) {
    return null;
  }
  return (
    <View>
      <Toggle
        label="Keep scale"
        value={project.keepScale}
        onChange={onChange}
      />
      <Hint>
        {changed
          ? `The drawing ${change > 1 ? 'grew' : 'shrank'}: 1 in became ${inches} in.`
          : 'The drawing is at the scale you set.'}
      </Hint>
    </View>
  );
}
