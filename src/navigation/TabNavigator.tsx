import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LayoutGrid, Settings, type Icon } from '@/components/common/icons';
import { ProjectsScreen } from '@/screens/ProjectsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { type, useTheme } from '@/theme';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const withIcon = (Glyph: Icon) => ({
  tabBarIcon: ({ color }: { color: string }) => (
    <Glyph size={22} color={color} />
  ),
});

export function TabNavigator() {
  const { colors } = useTheme();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'beside-icon',
        tabBarLabelStyle: type.label,
        tabBarInactiveTintColor: colors.textMuted,
      }}
    >
      <Tabs.Screen
        name="Projects"
        component={ProjectsScreen}
        options={withIcon(LayoutGrid)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={withIcon(Settings)}
      />
    </Tabs.Navigator>
  );
}
