import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { View } from 'react-native';
import { space, themedStyles } from '@/theme';
import { Text } from './Text';

interface Props {
  title: string;
  /** A way back. A screen without one has a larger title. */
  leading?: ReactNode;
  children?: ReactNode;
}

export function Header({ title, leading, children }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.row}>
        {leading}
        <Text
          role="heading"
          variant={leading ? 'title' : 'display'}
          numberOfLines={leading ? 1 : undefined}
          style={[styles.title, !leading && styles.indented]}
        >
          {title}
        </Text>
        {children}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 64,
    paddingHorizontal: space.md,
  },
  title: { flex: 1 },
  indented: { marginLeft: space.sm },
}));
