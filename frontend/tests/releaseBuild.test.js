function configWith(env) {
  const real = process.env;
  process.env = { ...real, EXPO_PUBLIC_API_URL: undefined, ...env };
  try {
    jest.resetModules();
    return require('../app.config');
  } finally {
    process.env = real;
  }
}

test.each([undefined, '', 'tennis.example.org', 'http://192.168.1.5:4000'])(
  'a phone release is refused with the API address %j',
  (EXPO_PUBLIC_API_URL) => {
    expect(() => configWith({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL })).toThrow(
      /Set EXPO_PUBLIC_API_URL/,
    );
  },
);

test.each([
  { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://tennis.example.org/' },
  { NODE_ENV: 'production', DOUBLES_WEB_BUILD: '1' },
  { NODE_ENV: 'development' },
])('a build with %j goes ahead', (env) => {
  expect(configWith(env).scheme).toBe('doublestennis');
});
