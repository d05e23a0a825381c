import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import useLog from '../hooks/useLog';
import usePalette from '../hooks/usePalette';
import { serverUrl } from '../platform/server';
import DeletedScreen from '../screens/DeletedScreen';
import EmailScreen from '../screens/EmailScreen';
import EntryScreen from '../screens/EntryScreen';
import ImportScreen from '../screens/ImportScreen';
import JoinScreen from '../screens/JoinScreen';
import MeasurementScreen from '../screens/MeasurementScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import ProfileScreen from '../screens/ProfileScreen';
import ReviewScreen from '../screens/ReviewScreen';
import SharingScreen from '../screens/SharingScreen';
import SummaryScreen from '../screens/SummaryScreen';
import SyncScreen from '../screens/SyncScreen';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// A development build may have no server.
const LINKS = ['babylog://', serverUrl].filter(Boolean);

// Paths give invite links a screen to open, and the web build a working back button.
const PATHS = {
  Tabs: {
    screens: {
      Home: '',
      History: 'history',
      Reports: 'reports',
      Growth: 'growth',
      Sounds: 'sounds',
      Settings: 'settings',
    },
  },
  Onboarding: 'start',
  Entry: 'entry/:id?',
  Measurement: 'measurement/:id?',
  Review: 'review/:id?',
  Summary: 'summary',
  Deleted: 'deleted',
  Profile: 'profile',
  Sharing: 'sharing',
  Sync: 'status',
  Join: 'join/:code?',
  Email: 'email',
  Import: 'import',
};

// With `getComponent`, a screen's code runs when it is first opened, and not at launch.
export default function Navigation({ onReady }) {
  const { t } = useTranslation();
  const { scheme, page } = usePalette();
  const hasLog = useLog() !== null;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  // A screen opened by a link still has the first screen to go back to.
  const config = { screens: PATHS, initialRouteName: hasLog ? 'Tabs' : 'Onboarding' };

  return (
    <NavigationContainer
      onReady={onReady}
      theme={{ ...base, colors: { ...base.colors, background: page[0] } }}
      linking={{ prefixes: LINKS, config }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasLog ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
            <Stack.Screen name="Measurement" getComponent={() => MeasurementScreen} />
            <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
            <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
            <Stack.Screen name="Deleted" getComponent={() => DeletedScreen} />
            <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
            <Stack.Screen name="Sharing" getComponent={() => SharingScreen} />
            <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
        {/* The key closes these when a log arrives or goes. */}
        <Stack.Group navigationKey={String(hasLog)}>
          <Stack.Screen name="Join" getComponent={() => JoinScreen} />
          <Stack.Screen name="Email" getComponent={() => EmailScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
