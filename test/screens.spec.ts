// Jest reloads the whole app for each test file, which would take 40% of the screen tests' time.
// They therefore run as this one file. To run one of them: npx jest screens -t voice.spec
import { readdirSync } from 'node:fs';
// Imported here so that its hooks, which reset the app and the fakes, apply to every file.
import '@/test/support/renderApp';

const SPEC_FILE_NAMES = readdirSync('test/screens').filter((fileName) => fileName.includes('.spec.'));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe.each(SPEC_FILE_NAMES)('%s', (fileName) => {
  jest.requireActual(`./screens/${fileName}`);
});
