// Checks the output of `expo export --source-maps`: the bundle size, the fonts, and that no development file is included.
import { readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /\/(dev|test|fixtures|server)\/|\.spec\.tsx?$/;
const EXPECTED_FONT_NAMES = [
  'Inter_400Regular.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Ionicons.ttf',
];

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function isForbiddenSource(source: string): boolean {
  if (/\.(ttf|otf)$/.test(source)) return !EXPECTED_FONT_NAMES.includes(basename(source));
  return !source.startsWith('/node_modules/') && DEVELOPMENT_SOURCE_PATTERN.test(source);
}

const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json')) as ExportMetadata;

for (const platform of PLATFORMS) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  console.log(`${platform}: ${size} bytes from ${sources.length} source files`);

  // isForbiddenSource depends on this path format.
  if (!sources.includes('/index.ts')) throw new Error(`${bundlePath}.map does not list /index.ts`);
  const forbiddenSources = sources.filter(isForbiddenSource);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle (${size} bytes) exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}
