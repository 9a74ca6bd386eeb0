import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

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

// The cache's timers run for days, and its last save would land in the next test.
const timers = [];
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => {
    timers.push(setTimeout(run, delay).unref());
    return timers.at(-1);
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(async () => {
  timers.splice(0).forEach(clearTimeout);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
