import { NativeModules } from 'react-native';
import { apiAddress } from '../../../src/services/apiAddress';

const servedBy = (host) => `http://${host}/mobile/index.bundle?platform=ios&dev=true`;
const bundle = servedBy('192.0.2.7:8081');

// Only works the address out: nothing is sent to it.
function addressWith({ release, bundle, url = '', port = '' }) {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL: bundle });
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url, EXPO_PUBLIC_API_PORT: port });
  global.__DEV__ = !release;
  try {
    return apiAddress();
  } finally {
    global.__DEV__ = true;
  }
}

test.each([
  [{ bundle }, 'http://192.0.2.7:3001'],
  [{ bundle, port: '4000' }, 'http://192.0.2.7:4000'],
  [{ bundle: servedBy('[2001:db8::7]:8081') }, 'http://[2001:db8::7]:3001'],
  [{ bundle, url: 'http://api.example.com' }, 'http://api.example.com'],
  [{ bundle: servedBy('laptop.example') }, 'http://laptop.example:3001'],
  [{ bundle: 'file:///app/main.jsbundle' }, 'http://localhost:3001'],
  [{ bundle: 'assets://index.android.bundle' }, 'http://localhost:3001'],
])('in development, %j gives %s', (settings, address) => {
  expect(addressWith(settings)).toBe(address);
});

test('a release build uses the HTTPS address that it was built with', () => {
  const url = 'https://api.example.com';
  expect(addressWith({ release: true, bundle, url })).toBe(url);
});

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release build refuses "%s"',
  (url) => {
    expect(() => addressWith({ release: true, bundle, url })).toThrow(/HTTPS/);
  },
);
