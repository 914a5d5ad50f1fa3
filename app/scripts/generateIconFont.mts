// Trims the Material Design icon font and glyph map to the names that occur in the app's source.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');
const OUTPUT_PATH = path.join(SOURCE_DIRECTORY, 'assets/fonts/MaterialDesignIconsSubset');

async function readStringLiterals(): Promise<Set<string>> {
  const fileNames = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const sources = await Promise.all(
    fileNames
      .filter(fileName => /\.tsx?$/.test(fileName))
      .map(fileName => readFile(path.join(SOURCE_DIRECTORY, fileName), 'utf8')),
  );
  return new Set(sources.join('\n').match(/(?<=['"])[a-z\d-]+(?=['"])/g));
}

const require = createRequire(import.meta.url);
const glyphMap: Record<string, number> = require(
  `${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`,
);
const font = await readFile(require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`));

const literals = await readStringLiterals();
const glyphs = Object.entries(glyphMap).filter(([name]) => literals.has(name));
const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

await writeFile(`${OUTPUT_PATH}.json`, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
await writeFile(`${OUTPUT_PATH}.ttf`, await subsetFont(font, characters));
