// Renders the PNG files in this directory from icon.svg: `node assets/renderIcons.mjs`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const iconSvg = readFileSync(new URL('icon.svg', import.meta.url), 'utf8');
const markSvg = iconSvg.replace(/<rect id="background"[^>]*>/, '');
const monochromeSvg = markSvg.replaceAll(/fill="#\w+"/g, 'fill="#FFFFFF"');

/** Android shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_VIEW_BOX = '-128 -128 768 768';
const TIGHT_VIEW_BOX = '72 72 368 368';

function setViewBox(svg, viewBox) {
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
}

const outputs = [
  ['icon.png', iconSvg, 1024],
  ['adaptive-icon.png', setViewBox(markSvg, ADAPTIVE_VIEW_BOX), 1024],
  ['monochrome-icon.png', setViewBox(monochromeSvg, ADAPTIVE_VIEW_BOX), 1024],
  ['notification-icon.png', setViewBox(monochromeSvg, TIGHT_VIEW_BOX), 96],
  ['splash-icon.png', iconSvg.replace('id="background"', 'rx="256"'), 1024],
];

for (const [filename, svg, size] of outputs) {
  const image = sharp(new TextEncoder().encode(svg), { density: 288 }).resize(size, size);
  // The App Store rejects an icon with an alpha channel.
  if (svg === iconSvg) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(filename, import.meta.url)));
}
