import { format } from 'node:util';
import { AppState, Linking, UIManager } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { phone, resetPhone } from './phone';

const mockPhone = () => phone;
const mockDisk = () => phone.disk;

jest.mock('@react-native-async-storage/async-storage', () => require('./phone').asyncStorage);
jest.mock('expo-secure-store', () =>
  require('./fakeSecureStore').fakeSecureStore(() => mockPhone().keychain),
);
jest.mock('expo-file-system', () => require('./fakeFiles').fakeFileSystem(mockDisk));
jest.mock('expo-document-picker', () =>
  require('./fakeFiles').fakeDocumentPicker(mockDisk, require('react-native').Platform.OS),
);
jest.mock('expo-sharing', () =>
  require('./fakeFiles').fakeSharing(mockDisk, require('react-native').Platform.OS),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-screens asks whether its native view is linked.
UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);

let complaints;

beforeEach(() => {
  resetPhone();
  // Noon of a fixed local day, so that no test depends on the date or the time zone.
  jest.useFakeTimers({
    now: new Date(2026, 2, 15, 12),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  AppState.addEventListener.mockImplementation((event, listener) => {
    const listeners = phone.appStateListeners;
    // Two subscriptions may share a listener.
    const entry = { listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  });
  Linking.openURL.mockReset().mockResolvedValue(true);
  Linking.canOpenURL.mockReset().mockResolvedValue(true);

  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => complaints.push(format(...args)));
  }
});

// A test that expects an error on the console replaces that mock, and checks what it got.
afterEach(() => {
  jest.clearAllTimers();
  if (complaints.length > 0)
    throw new Error(`Unexpected console output:\n${complaints.join('\n')}`);
});
