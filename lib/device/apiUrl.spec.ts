import { resolveApiUrl } from './apiUrl';

it('defaults to the Metro host in a development build', () => {
  expect(
    resolveApiUrl({ configuredUrl: undefined, metroHost: 'laptop.local:8081', isDevelopmentBuild: true }),
  ).toBe('http://laptop.local:4000');
});

it('removes a trailing slash from the configured URL', () => {
  expect(
    resolveApiUrl({
      configuredUrl: 'https://api.example.com/',
      metroHost: undefined,
      isDevelopmentBuild: false,
    }),
  ).toBe('https://api.example.com');
});

it.each([undefined, 'http://api.example.com'])('refuses %s in a release build', (configuredUrl) => {
  expect(() => resolveApiUrl({ configuredUrl, metroHost: undefined, isDevelopmentBuild: false })).toThrow(
    /HTTPS/,
  );
});
