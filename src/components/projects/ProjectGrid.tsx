import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Project } from '@/store/project';
import { space } from '@/theme';
import { ProjectCard } from './ProjectCard';

const CARD_WIDTH = 260;
/** Two of these fit a phone. */
const LEAST_CARD_WIDTH = 160;
const GAP = space.lg;

export function ProjectGrid({ projects }: { projects: Project[] }) {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room = width - left - right - GAP;
  const fitting = (cardWidth: number) =>
    Math.floor(room / (cardWidth * fontScale + GAP));
  const columns = Math.max(
    1,
    fitting(CARD_WIDTH - GAP),
    Math.min(2, fitting(LEAST_CARD_WIDTH)),
  );

  return (
    <FlatList
      // A list cannot change its number of columns in place.
      key={columns}
      data={projects}
      numColumns={columns}
      initialNumToRender={4}
      windowSize={5}
      renderItem={({ item }) => (
        <ProjectCard project={item} width={room / columns - GAP} />
      )}
      style={{ marginLeft: left, marginRight: right }}
      contentContainerStyle={styles.grid}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
    />
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP, padding: GAP },
  row: { gap: GAP },
});
