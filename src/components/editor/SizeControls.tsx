import { useStore } from 'zustand';
import { capitalised, Chips } from '@/components/common/Chips';
import { Lock } from '@/components/common/icons';
import { InchField, InchFields } from '@/components/common/InchField';
import { Section } from '@/components/common/Section';
import { Hint } from '@/components/common/Text';
import { useEditor, useProject } from '@/contexts/AppContext';
import { cropOf } from '@/store/project';
import { sizeOf } from '@/store/revise';
import { LOCK_AXES, MAX_SIZE_IN, oversizedAxis, sideOf } from '@/tiling/size';
import { readSize } from '@/tiling/typedInches';

export function SizeControls() {
  const editor = useEditor();
  const project = useProject();
  const size =
    useStore(editor.store, state => state.liveSize) ?? sizeOf(project);
  const crop = cropOf(project);
  const oversized = oversizedAxis(project, crop);

  return (
    <Section title="Size">
      <Chips
        label="Size lock"
        icon={Lock}
        options={LOCK_AXES}
        value={project.lockAxis}
        onChange={editor.setLockAxis}
      />
      <InchFields>
        {LOCK_AXES.map(lockAxis => (
          <InchField
            key={lockAxis}
            label={capitalised(lockAxis)}
            decimals={2}
            inches={sideOf(size, lockAxis)}
            read={text => readSize(text, lockAxis, crop)}
            onChange={lockValueIn => editor.setSize({ lockAxis, lockValueIn })}
            checkpoint={editor.checkpoint}
            onError={editor.setFieldError}
          />
        ))}
      </InchFields>
      {oversized && (
        <Hint color="warning">
          The {oversized} stops at {MAX_SIZE_IN} inches, so the{' '}
          {project.lockAxis} is less than you set.
        </Hint>
      )}
    </Section>
  );
}
