// Writes smaller fonts to the folder given, each named after the file that it stands in for.
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, parse } from 'node:path';
import subsetFont from 'subset-font';
import { fromRoot } from './command.js';
import { iconsNamed } from './iconsNamed.js';

const [outFolder] = process.argv.slice(2);
const { resolve } = createRequire(fromRoot('mobile/package.json'));

const TEXT_FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
];
// What a browser applies without being asked. The rest are alternative letter shapes.
const TEXT_FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk'];

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FONT = `${ICON_SETS}/Fonts/MaterialCommunityIcons.ttf`;
const GLYPH_MAP = `${ICON_SETS}/glyphmaps/MaterialCommunityIcons.json`;
const ICON_LIBRARIES = ['react-native-paper', 'react-native-paper-dates'];
const ICON_USERS = [
  fromRoot('books/src'),
  fromRoot('mobile/src'),
  ...ICON_LIBRARIES.map((name) => dirname(resolve(name))),
];

const scriptsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(join(folder, name), 'utf8'));

async function writeSubset(font, text, keepFeatures) {
  const options = { targetFormat: 'woff2', keepFeatures };
  const subset = await subsetFont(readFileSync(resolve(font)), text, options);
  writeFileSync(join(outFolder, `${parse(font).name}.woff2`), subset);
}

rmSync(outFolder, { recursive: true, force: true });
mkdirSync(outFolder);

// A name can be in any script, so only the font's private symbols go.
const everyCharacter = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code))
  .filter((character) => !/[\p{Private_Use}\p{Surrogate}]/u.test(character))
  .join('');
for (const font of TEXT_FONTS) await writeSubset(font, everyCharacter, TEXT_FEATURES);

const glyphMap = JSON.parse(readFileSync(resolve(GLYPH_MAP), 'utf8'));
const icons = iconsNamed(ICON_USERS.flatMap(scriptsIn), glyphMap);
await writeSubset(ICON_FONT, String.fromCodePoint(...Object.values(icons)), []);
writeFileSync(join(outFolder, parse(GLYPH_MAP).base), JSON.stringify(icons));
