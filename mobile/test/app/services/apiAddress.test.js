import Constants from 'expo-constants';
import { apiAddress } from '../../../src/services/apiAddress';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

// Only works the address out: nothing is sent to it.
function addressWith({ release, hostUri, url = '', port = '' }) {
  Constants.expoConfig = { hostUri };
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url, EXPO_PUBLIC_API_PORT: port });
  global.__DEV__ = !release;
  try {
    return apiAddress();
  } finally {
    global.__DEV__ = true;
  }
}

test.each([
  [{ hostUri: '192.0.2.7:8081' }, 'http://192.0.2.7:3001'],
  [{ hostUri: '192.0.2.7:8081', port: '4000' }, 'http://192.0.2.7:4000'],
  [{ hostUri: '[2001:db8::7]:8081' }, 'http://[2001:db8::7]:3001'],
  [{ hostUri: '192.0.2.7:8081', url: 'http://api.example.com' }, 'http://api.example.com'],
  [{}, 'http://localhost:3001'],
])('in development, %j gives %s', (settings, address) => {
  expect(addressWith(settings)).toBe(address);
});

test('a release build uses the HTTPS address that it was built with', () => {
  const url = 'https://api.example.com';
  expect(addressWith({ release: true, hostUri: '192.0.2.7:8081', url })).toBe(url);
});

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release build refuses "%s"',
  (url) => {
    expect(() => addressWith({ release: true, hostUri: '192.0.2.7:8081', url })).toThrow(/HTTPS/);
  },
);
