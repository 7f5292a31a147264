import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import palette from '../lib/theme/palette.json';

/** Written by `npm run capture:screenshots`. The leftmost variant of each capture is the light one. */
const CAPTURE_NAMES = ['logging/home-sam', 'voice/review', 'report/sam', 'careLinks/team', 'patients/list'];
const OUTPUT_PATH = 'docs/images/screens.png';
const SCREEN_SIZE = { width: 390, height: 844 };
const CORNER_RADIUS = 28;
const GAP = 20;
/** Replaces the phone's status bar and home indicator, so that the corners cut no content. */
const SAFE_AREA_HEIGHT = 12;

async function renderScreen(captureName: string): Promise<Buffer> {
  const { width, height } = SCREEN_SIZE;
  const cornerMask = `<svg width="${width}" height="${height + 2 * SAFE_AREA_HEIGHT}">
    <rect width="100%" height="100%" rx="${CORNER_RADIUS}"/>
  </svg>`;
  return sharp(`screenshots/${captureName}.png`)
    .extract({ left: 0, top: 0, width, height })
    .extend({ top: SAFE_AREA_HEIGHT, bottom: SAFE_AREA_HEIGHT, extendWith: 'copy' })
    .composite([{ input: Buffer.from(cornerMask), blend: 'dest-in' }])
    .toBuffer();
}

const screens = await Promise.all(CAPTURE_NAMES.map(renderScreen));
const columnWidth = SCREEN_SIZE.width + GAP;

await mkdir(dirname(OUTPUT_PATH), { recursive: true });
await sharp({
  create: {
    width: screens.length * columnWidth + GAP,
    height: SCREEN_SIZE.height + 2 * (SAFE_AREA_HEIGHT + GAP),
    channels: 3,
    background: palette.light.primary,
  },
})
  .composite(screens.map((input, index) => ({ input, left: GAP + index * columnWidth, top: GAP })))
  .png({ compressionLevel: 9 })
  .toFile(OUTPUT_PATH);
