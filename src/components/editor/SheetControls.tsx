import { View } from 'react-native';
import { Chips } from '@/components/common/Chips';
import { InchField, InchFields } from '@/components/common/InchField';
import { PaperChips } from '@/components/common/PaperChips';
import { Section } from '@/components/common/Section';
import { Hint } from '@/components/common/Text';
import { useEditor, useProject } from '@/contexts/AppContext';
import { footerFitsMargin } from '@/pdf';
import { ORIENTATION_CHOICES } from '@/tiling/paper';
import { readMargin, readOverlap } from '@/tiling/typedInches';
import { OptionToggle } from './OptionToggle';

export function SheetControls() {
  const { setOptions, checkpoint, setFieldError } = useEditor();
  const project = useProject();

  return (
    <>
      <PaperChips
        label="Paper"
        value={project.paper}
        onChange={paper => setOptions({ paper })}
      />
      <Section title="Orientation">
        <Chips
          label="Orientation"
          options={ORIENTATION_CHOICES}
          value={project.orientation}
          onChange={orientation => setOptions({ orientation })}
        />
      </Section>
      <InchFields>
        <InchField
          label="Overlap"
          inches={project.overlapIn}
          read={readOverlap}
          onChange={overlapIn => setOptions({ overlapIn })}
          checkpoint={checkpoint}
          onError={setFieldError}
        />
        <InchField
          label="Margin"
          inches={project.marginIn}
          read={readMargin}
          onChange={marginIn => setOptions({ marginIn })}
          checkpoint={checkpoint}
          onError={setFieldError}
        />
      </InchFields>
      {!footerFitsMargin(project.marginIn) && (
        <Hint color="warning">
          This margin is too narrow for the footer, so it prints just inside, on
          a small white plate.
        </Hint>
      )}
      <View>
        <OptionToggle label="Skip blank sheets" option="skipBlank" />
        <OptionToggle label="Cut marks" option="cutMarks" />
      </View>
    </>
  );
}
