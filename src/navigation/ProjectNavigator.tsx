import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { OpenProject } from '@/components/editor/OpenProject';
import { EditorScreen } from '@/screens/EditorScreen';
import { TrimScreen } from '@/screens/TrimScreen';
import type { ProjectRoutes, RootRoutes } from './types';

const Stack = createNativeStackNavigator<ProjectRoutes>();

/** The back swipe is off: it would take drags that start near the left edge. */
export const STACK_OPTIONS = { headerShown: false, gestureEnabled: false };

export const ProjectNavigator = ({
  route,
}: NativeStackScreenProps<RootRoutes, 'Project'>) => (
  <OpenProject id={route.params.id}>
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen
        name="Trim"
        component={TrimScreen}
        options={{ animation: 'fade' }}
      />
    </Stack.Navigator>
  </OpenProject>
);
