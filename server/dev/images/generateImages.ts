// Renders dev/sample-photos and the PNG files of assets/: `npx tsx dev/images/generateImages.ts`.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { SVG_BY_PHOTO_NAME } from './scenes.js';

const ACCENT_COLOR = '#F58220';

const repositoryDirectory = path.resolve(import.meta.dirname, '../../..');
const assetDirectory = path.join(repositoryDirectory, 'assets');

for (const [name, svg] of Object.entries(SVG_BY_PHOTO_NAME)) {
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 80 })
    .toFile(path.join(repositoryDirectory, 'dev/sample-photos', `${name}.jpg`));
}

const logoSvg = await readFile(path.join(assetDirectory, 'logo.svg'), 'utf8');

await sharp(Buffer.from(logoSvg)).toFile(path.join(assetDirectory, 'splash.png'));

// iOS rounds the corners itself and rejects an icon with an alpha channel.
await sharp(Buffer.from(logoSvg))
  .flatten({ background: ACCENT_COLOR })
  .toFile(path.join(assetDirectory, 'icon.png'));

// Android's safe zone is a centered circle of 66/108 of the width; the wider view box fits it.
const foregroundSvg = logoSvg
  .replace(/<rect [^>]*\/>/, '')
  .replace('viewBox="0 0 96 96"', 'viewBox="-22 -22 140 140"');
await sharp(Buffer.from(foregroundSvg)).toFile(path.join(assetDirectory, 'adaptive-icon.png'));
