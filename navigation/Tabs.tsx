import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Sparkle from 'lucide-react-native/icons/sparkle';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import HomeScreen from '../screens/home/HomeScreen';
import OwnProfileScreen from '../screens/profile/OwnProfileScreen';
import ForYouScreen from '../screens/recommendations/ForYouScreen';
import SearchScreen from '../screens/search/SearchScreen';
import TabBar from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Home: House, Search, ForYou: Sparkle, Profile: UserRound };

export default function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({ route }) => {
        const Icon = ICONS[route.name];
        return {
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarIcon: ({ color, size }) => <Icon color={color} size={size} strokeWidth={1.75} />,
        };
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="ForYou" component={ForYouScreen} />
      <Tab.Screen name="Profile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}
