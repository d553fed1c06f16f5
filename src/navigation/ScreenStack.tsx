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
        {/* Metro inlines imports, so each of these loads when first opened. */}
        <Screen name="TopicList" getComponent={() => TopicListScreen} />
        <Screen name="QuizSetup" getComponent={() => QuizSetupScreen} />
        <Screen
          name="Quiz"
          getComponent={() => QuizScreen}
          options={{ gestureEnabled: false }}
        />
        <Screen name="Results" getComponent={() => ResultsScreen} />
        <Screen
          name="QuestionReview"
          getComponent={() => QuestionReviewScreen}
        />
        <Screen name="Progress" getComponent={() => ProgressScreen} />
        <Screen name="History" getComponent={() => HistoryScreen} />
        <Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
        <Screen name="Settings" getComponent={() => SettingsScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
