import { parseAppConfig } from '@/lib/app-config';

const ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example/v1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'rousewell',
  EXPO_PUBLIC_CHECKOUT_URL: undefined,
};

test('removes a trailing slash from the API URL', () => {
  const { apiUrl } = parseAppConfig({ ...ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example/v1/' });

  expect(apiUrl).toBe('https://api.example/v1');
});

test('treats an empty checkout URL as unset', () => {
  expect(parseAppConfig({ ...ENVIRONMENT, EXPO_PUBLIC_CHECKOUT_URL: '' }).checkoutUrl).toBeNull();
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'http://api.example/v1'],
  ['EXPO_PUBLIC_API_URL', 'https://api.example'],
  ['EXPO_PUBLIC_FIREBASE_API_KEY', undefined],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseAppConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
