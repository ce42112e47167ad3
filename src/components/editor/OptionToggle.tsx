import { Toggle } from '@/components/common/Toggle';
import { useEditor, useProject } from '@/contexts/AppContext';

interface Props {
  label: string;
  option: 'mirrored' | 'skipBlank' | 'showGrid' | 'cutMarks';
}

export function OptionToggle({ label, option }: Props) {
  const { setOptions } = useEditor();
  return (
    <Toggle
      label={label}
      value={useProject()[option]}
      onChange={on => setOptions({ [option]: on })}
    />
  );
}
