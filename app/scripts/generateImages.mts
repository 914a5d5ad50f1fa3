// Draws the app icon, adaptive icon, splash image and favicon from the mark and the design tokens.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { mark } from '../src/theme/mark';
import { colors, gradients } from '../src/theme/tokens';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../src/assets/images');

/** Android crops an adaptive icon's layers to their central two thirds. */
const ADAPTIVE_ICON_SCALE = 2 / 3;

function drawBackground(cornerRadius: number) {
  const [startColor, endColor] = gradients.brand;
  return `<linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function drawChevrons(scale: number) {
  const offset = (mark.size * (1 - scale)) / 2;
  const paths = mark.chevrons.map(
    chevron => `<path d="${chevron.path}" opacity="${chevron.opacity}"/>`,
  );
  return `<g transform="translate(${offset} ${offset}) scale(${scale})" fill="none"
    stroke="${colors.white}" stroke-width="${mark.strokeWidth}" stroke-linecap="round"
    stroke-linejoin="round">${paths.join('')}</g>`;
}

async function writeImage(fileName: string, width: number, content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${mark.size} ${mark.size}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}

await writeImage('icon.png', 1024, drawBackground(0) + drawChevrons(1));
await writeImage('adaptive-icon-background.png', 1024, drawBackground(0));
await writeImage('adaptive-icon-foreground.png', 1024, drawChevrons(ADAPTIVE_ICON_SCALE));
await writeImage('splash.png', 512, drawBackground(mark.cornerRadius) + drawChevrons(1));
await writeImage('favicon.png', 48, drawBackground(mark.cornerRadius) + drawChevrons(1.25));
