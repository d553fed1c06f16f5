import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useApp } from '../context/AppContext';
import { usePalette } from '../context/PaletteContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { BookmarksScreen } from '../screens/Bookmarks';
import { HistoryScreen } from '../screens/History';
import { HomeScreen } from '../screens/Home';
import { ProgressScreen } from '../screens/Progress';
import { QuestionReviewScreen } from '../screens/QuestionReview';
import { QuizScreen } from '../screens/Quiz';
import { QuizSetupScreen } from '../screens/QuizSetup';
import { ResultsScreen } from '../screens/Results';
import type { Routes } from '../screens/routes';
import { SettingsScreen } from '../screens/Settings';
import { TopicListScreen } from '../screens/TopicList';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

export function ScreenStack(): ReactElement {
  const { shell } = useApp();
  const { page } = usePalette();
  const isReduced = useReducedMotion();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
      documentTitle={{ enabled: false }}
      onStateChange={shell.shieldTaps}
    >
      <Navigator
        screenOptions={{
          headerShown: false,
          animation: isReduced ? 'none' : 'default',
        }}
      >
        <Screen name="Home" component={HomeScreen} />
        <Screen name="TopicList" component={TopicListScreen} />
        <Screen name="QuizSetup" component={QuizSetupScreen} />
        <Screen
          name="Quiz"
          component={QuizScreen}
          options={{ gestureEnabled: false }}
        />
        <Screen name="Results" component={ResultsScreen} />
        <Screen name="QuestionReview" component={QuestionReviewScreen} />
        <Screen name="Progress" component={ProgressScreen} />
        <Screen name="History" component={HistoryScreen} />
        <Screen name="Bookmarks" component={BookmarksScreen} />
        <Screen name="Settings" component={SettingsScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
