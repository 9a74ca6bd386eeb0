import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.spyOn(BackHandler, 'addEventListener');

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.clearAllTimers();
  AppState.addEventListener.mockClear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
