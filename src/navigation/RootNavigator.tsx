import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SetAsideDialog } from '@/components/app/LaunchGate';
import { ExportDialog } from '@/components/editor/ExportDialog';
import { ImportDialog } from '@/components/projects/ImportDialogs';
import { DialogProvider } from '@/contexts/DialogContext';
import { useTheme } from '@/theme';
import { ProjectNavigator, STACK_OPTIONS } from './ProjectNavigator';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const theme = {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <DialogProvider
        automatic={
          <>
            <SetAsideDialog />
            <ImportDialog />
            <ExportDialog />
          </>
        }
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Project" component={ProjectNavigator} />
        </Stack.Navigator>
      </DialogProvider>
    </NavigationContainer>
  );
}
