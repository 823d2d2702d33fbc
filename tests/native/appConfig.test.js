function loadAppConfig(environment) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', environment);
  return require('../../app.config');
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('plugins omits Sentry when SENTRY_AUTH_TOKEN is unset', () => {
  expect(loadAppConfig({}).plugins.flat()).not.toContain('@sentry/react-native/expo');
});

test('the Sentry plugin receives organization and project, but not SENTRY_AUTH_TOKEN', () => {
  const { plugins } = loadAppConfig({
    SENTRY_AUTH_TOKEN: 'test-token',
    SENTRY_ORG: 'glint',
    SENTRY_PROJECT: 'ios',
  });

  expect(plugins).toContainEqual([
    '@sentry/react-native/expo',
    { organization: 'glint', project: 'ios' },
  ]);
});

test.each([
  ['APPLE_TEAM_ID', 'appleTeamId', 'ABCDE12345'],
  ['EAS_BUILD_IOS_BUILD_NUMBER', 'buildNumber', '42'],
])('%s sets ios.%s', (variableName, key, value) => {
  expect(loadAppConfig({ [variableName]: value }).ios[key]).toBe(value);
});
