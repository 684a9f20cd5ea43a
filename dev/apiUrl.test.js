jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

function loadApiUrl(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
  return require('./apiUrl').apiUrl;
}

afterEach(() => jest.restoreAllMocks());

test('a phone calls the dev server on the host that serves its bundle', () => {
  expect(loadApiUrl({})).toBe('http://192.0.2.7:8080');
});

test('EXPO_PUBLIC_API_URL overrides that address', () => {
  expect(loadApiUrl({ EXPO_PUBLIC_API_URL: 'https://example.com' })).toBe('https://example.com');
});
