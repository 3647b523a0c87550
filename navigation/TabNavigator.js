import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { pauseTaps } from '../components/useTapGuard';
import HistoryScreen from '../screens/HistoryScreen';
import LiveScreen from '../screens/LiveScreen';
import { WhoseReadingsPage } from '../screens/profiles/WhoseReadings';
import ProfilesScreen from '../screens/ProfilesScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TrendsScreen from '../screens/TrendsScreen';
import { useSelect } from '../state/storesContext';
import { FONT } from '../theme/type';
import { useColors } from '../theme/useColors';
import RecordingBar from './RecordingBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Live', component: LiveScreen, icon: 'pulse' },
  { name: 'History', component: HistoryScreen, icon: 'time' },
  { name: 'Trends', component: TrendsScreen, icon: 'analytics' },
  { name: 'Profiles', component: ProfilesScreen, icon: 'people' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings' },
];

// The app's own button. When a double tap closes a screen, its second tap must not land on the tab underneath.
const tabButton = ({ href, ...props }) => <Touchable {...props} />;

function TabBar(props) {
  return (
    <>
      {props.state.index > 0 && <RecordingBar />}
      <BottomTabBar {...props} />
    </>
  );
}

export default function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const undecided = useSelect('profiles', (state) => state.undecided);
  if (undecided) return <WhoseReadingsPage />;
  return (
    <Tab.Navigator
      detachInactiveScreens
      screenListeners={{ focus: pauseTaps }}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarButton: tabButton,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.label,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT.bold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: 56 + bottom },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'accent' : 'label'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
