import { ScrollView, View } from 'react-native';
import { space, themedStyles } from '@/theme';
import { Message, type MessageProps } from './Message';

/** Fills a screen that has nothing else to show. */
export function MessagePage(props: MessageProps) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <View style={styles.column}>
        <Message {...props} />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
  },
  column: { width: '100%', maxWidth: 400 },
}));
