// Trims Inter to the Latin script. Text in other scripts uses the system's font.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { fontFamilies } from '../src/theme/tokens';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../src/assets/fonts');
const INTER_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@expo-google-fonts/inter'),
);

const INTER_STYLES = {
  [fontFamilies.regular]: '400Regular',
  [fontFamilies.medium]: '500Medium',
  [fontFamilies.semibold]: '600SemiBold',
  [fontFamilies.bold]: '700Bold',
};

const CODE_POINT_RANGES = [
  [0x20, 0x17f], // Basic Latin to Latin Extended-A
  [0x218, 0x21b], // Romanian letters with a comma below
  [0x2010, 0x203a], // General punctuation
  [0x20ac, 0x20ac], // Euro sign
  [0x2212, 0x2212], // Minus sign
] as const;

const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

for (const [family, style] of Object.entries(INTER_STYLES)) {
  const font = await readFile(path.join(INTER_DIRECTORY, style, `Inter_${style}.ttf`));
  const subset = await subsetFont(font, characters, { noLayoutClosure: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), subset);
}
await copyFile(path.join(INTER_DIRECTORY, 'LICENSE_FONT'), path.join(OUTPUT_DIRECTORY, 'OFL.txt'));
