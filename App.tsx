import './global.css';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastProvider from './components/ToastProvider';
import { DeletionProvider } from './contexts/DeletionContext';
import { type Platform, ServicesProvider } from './contexts/ServicesContext';
import RootNavigator from './navigation/RootNavigator';

export default function App(platform: Platform) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <DeletionProvider>
          <ServicesProvider {...platform}>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </ServicesProvider>
        </DeletionProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
