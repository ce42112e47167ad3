import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { About } from '@/components/settings/About';
import { Defaults } from '@/components/settings/Defaults';
import { PrintGuide } from '@/components/settings/PrintGuide';
import { space } from '@/theme';

export const SettingsScreen = () => (
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    <Header title="Settings" />
    <SafeAreaView edges={['left', 'right']} style={styles.fill}>
      <FormScroll contentStyle={styles.columns}>
        <View style={styles.column}>
          <Defaults />
          <About />
        </View>
        <View style={styles.column}>
          <PrintGuide />
        </View>
      </FormScroll>
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1200,
    gap: space.lg,
    padding: space.lg,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 360, gap: space.lg },
});
