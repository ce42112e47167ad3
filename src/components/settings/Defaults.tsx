import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { InchField, InchFields } from '@/components/common/InchField';
import { PaperChips } from '@/components/common/PaperChips';
import { Section } from '@/components/common/Section';
import { Hint, Text } from '@/components/common/Text';
import { useApp } from '@/contexts/AppContext';
import type { Settings } from '@/store/settings';
import { paperForRegion, PAPERS } from '@/tiling/paper';
import { readMargin, readOverlap } from '@/tiling/typedInches';
import { Card } from './Card';

export function Defaults() {
  const { settings, services } = useApp();
  const { value } = useStore(settings.store);
  const set = (change: Partial<Settings>) =>
    settings.change(current => ({ ...current, ...change }));
  const regional = PAPERS[paperForRegion(services.region)];

  return (
    <Card title="New projects">
      <PaperChips
        label="Default paper"
        value={value.defaultPaper}
        onChange={defaultPaper => set({ defaultPaper })}
      />
      <Section title="Paper by region">
        <Text>{regional.label} is the usual paper in your region.</Text>
        {regional.id !== value.defaultPaper && (
          <Button
            label={`Use ${regional.label}`}
            onPress={() => set({ defaultPaper: regional.id })}
          />
        )}
      </Section>
      <InchFields>
        <InchField
          label="Margin"
          inches={value.marginIn}
          read={readMargin}
          onChange={marginIn => set({ marginIn })}
        />
      </InchFields>
      <InchFields>
        <InchField
          label="Default overlap"
          inches={value.defaultOverlapIn}
          read={readOverlap}
          onChange={defaultOverlapIn => set({ defaultOverlapIn })}
        />
      </InchFields>
      <Hint>
        The margin is the edge that your printer cannot reach. The overlap is
        the strip that neighbouring sheets share. Projects you already have keep
        their own.
      </Hint>
    </Card>
  );
}
