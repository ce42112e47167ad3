import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useApp } from '@/contexts/AppContext';
import { Card } from './Card';

export function About() {
  const { appVersion } = useApp().services;
  return (
    <Card title="About">
      <Section title="Unit display">
        <Text>You type inches. Millimetres show beside each field.</Text>
      </Section>
      <Section title="Privacy">
        <Text>No account, no analytics, no uploads.</Text>
      </Section>
      <Section title="App version">
        <Text>Trimspan {appVersion}</Text>
      </Section>
    </Card>
  );
}
