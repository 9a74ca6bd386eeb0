import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { stopCacheTimers } from './cacheTimers';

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

configure({ asyncUtilTimeout: 20_000 });
// A query may answer between two steps of a test.
notifyManager.setNotifyFunction(notify =>
  global.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify(),
);

beforeEach(async () => {
  stopCacheTimers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
