import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { radius, space, themedStyles } from '@/theme';

export function Card({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
