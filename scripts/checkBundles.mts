// Checks the output of `expo export --source-maps`: the bundle size, and that no development file is included.
import { readdirSync, readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server)\//;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${bundleDirectory} contains no Hermes bundle`);

  const bundlePath = `${bundleDirectory}/${bundleName}`;
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${size} bytes from ${sources.length} source files`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle (${size} bytes) exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
