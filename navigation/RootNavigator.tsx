import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeletion } from '../contexts/DeletionContext';
import { useServices } from '../contexts/ServicesContext';
import AdminScreen from '../screens/admin/AdminScreen';
import BannerEditorScreen from '../screens/admin/BannerEditorScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import DeleteAccountScreen from '../screens/deletion/DeleteAccountScreen';
import DeletionOutcomeScreen from '../screens/deletion/DeletionOutcomeScreen';
import PerfumeScreen from '../screens/perfume/PerfumeScreen';
import MemberScreen from '../screens/profile/MemberScreen';
import SimilarUsersScreen from '../screens/profile/SimilarUsersScreen';
import ReviewEditorScreen from '../screens/reviews/ReviewEditorScreen';
import ReviewThreadScreen from '../screens/reviews/ReviewThreadScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TasteTestScreen from '../screens/taste/TasteTestScreen';
import TestResultScreen from '../screens/taste/TestResultScreen';
import { COLORS } from '../theme/colors';
import Tabs from './Tabs';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };
const AT_SIGN_IN = { routes: [{ name: 'Tabs' }, { name: 'SignIn', params: { signedOut: true } }] };

export default function RootNavigator() {
  const { device, endings } = useServices();
  const { deletion } = useDeletion();
  return (
    <NavigationContainer
      theme={THEME}
      initialState={endings.at(-1) === 'refused' ? AT_SIGN_IN : undefined}
      onReady={() => device.hideSplash()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {deletion ? (
          <Stack.Screen name="DeletionOutcome">
            {() => <DeletionOutcomeScreen {...deletion} />}
          </Stack.Screen>
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Perfume" component={PerfumeScreen} />
            <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
            <Stack.Screen name="ReviewThread" component={ReviewThreadScreen} />
            <Stack.Screen name="TasteTest" component={TasteTestScreen} />
            <Stack.Screen name="TestResult" component={TestResultScreen} />
            <Stack.Screen name="Member" component={MemberScreen} />
            <Stack.Screen name="SimilarUsers" component={SimilarUsersScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="Admin" component={AdminScreen} />
            <Stack.Screen name="BannerEditor" component={BannerEditorScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
