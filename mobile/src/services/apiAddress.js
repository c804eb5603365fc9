import { TurboModuleRegistry } from 'react-native';

// In development the API runs on the computer that serves the bundle. A release build has only
// the address that it was built with, and sends passwords over HTTPS or not at all.
export function apiAddress() {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (!__DEV__) {
    if (/^https:\/\//i.test(configured ?? '')) return configured;
    throw new Error('This build of the app has no HTTPS address for its server');
  }
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = scriptURL?.startsWith('http') ? new URL(scriptURL).hostname : 'localhost';
  return configured || `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || 3001}`;
}
