import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Ellipsis } from '@/components/common/icons';
import { Hint, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useDialogs } from '@/contexts/DialogContext';
import type { Project } from '@/store/project';
import { radius, space, themedStyles, TOUCH } from '@/theme';
import { PAPERS } from '@/tiling/paper';
import { count, dimensions } from '@/tiling/wording';
import { ProjectMenu } from './ProjectDialogs';
import { Thumbnail } from './Thumbnail';

interface Props {
  project: Project;
  width: number;
}

export const ProjectCard = memo(({ project, width }: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const openMenu = () => dialogs.open(<ProjectMenu project={project} />);

  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        onPress={() => navigation.navigate('Project', { id: project.id })}
        onLongPress={openMenu}
      >
        <Thumbnail project={project} width={width} />
        <View style={styles.words}>
          <Text variant="title" numberOfLines={2}>
            {project.name}
          </Text>
          <Hint>{dimensions(project.artworkWIn, project.artworkHIn, 1)}</Hint>
          <Hint>
            {PAPERS[project.paper].label} · {count(project.sheetCount, 'sheet')}
          </Hint>
          {project.status === 'error' && (
            <Hint color="danger">The last export failed</Hint>
          )}
        </View>
      </Touchable>
      <Button
        label={`Options for ${project.name}`}
        kind="plain"
        icon={Ellipsis}
        iconOnly
        onPress={openMenu}
        style={styles.menu}
      />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { gap: 2, padding: space.md, paddingRight: TOUCH },
  menu: { position: 'absolute', right: 0, bottom: space.xs },
}));
