import { PAPER_IDS, PAPERS, type PaperId } from '@/tiling/paper';
import { Chips } from './Chips';
import { Section } from './Section';

interface Props {
  label: string;
  value: PaperId;
  onChange: (paper: PaperId) => void;
}

export const PaperChips = (props: Props) => (
  <Section title={props.label}>
    <Chips options={PAPER_IDS} labelOf={id => PAPERS[id].label} {...props} />
  </Section>
);
