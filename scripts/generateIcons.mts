import sharp, { type Sharp } from 'sharp';
import palette from '../lib/theme/palette.json';

const MARK_PATH = 'assets/mark.svg';
const ICON_SIZE = 1024;
const LOGO_SIZE = 448;
/** Android launchers crop an adaptive icon to its central two thirds. */
const ADAPTIVE_ICON_MARGIN = 192;

function renderIcon(size: number): Sharp {
  return sharp(MARK_PATH).resize(size).flatten({ background: palette.light.primary });
}

await renderIcon(ICON_SIZE).toFile('assets/icon.png');

const cornerMask = `<svg width="${LOGO_SIZE}" height="${LOGO_SIZE}"><rect width="100%" height="100%" rx="25%"/></svg>`;
await renderIcon(LOGO_SIZE)
  .composite([{ input: Buffer.from(cornerMask), blend: 'dest-in' }])
  .toFile('assets/logo.png');

const margin = ADAPTIVE_ICON_MARGIN;
await sharp(MARK_PATH)
  .resize(ICON_SIZE - 2 * margin)
  .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
  .toFile('assets/adaptive-icon.png');
