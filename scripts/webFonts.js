import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import subsetFont from 'subset-font';
import { MOBILE, ROOT } from './shell.js';

const require = createRequire(join(MOBILE, 'index.js'));
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SLICE = /url\(([^)]+\.woff2)\).*?unicode-range: ([^;]+);/gs;

/** Pretendard as its makers slice it, so that a browser fetches only the letters that it draws. */
export const textSlices = () =>
  ['Pretendard-Regular', 'Pretendard-Bold'].flatMap((family) => {
    const sheet = require.resolve(`pretendard/dist/web/static/${family}.css`);
    return [...readFileSync(sheet, 'utf8').matchAll(SLICE)].map(([, file, range]) => ({
      family,
      file: join(dirname(sheet), file),
      range: range.replaceAll(' ', ''),
    }));
  });

/** The icon font, cut down to the icons that the code names, filled and in outline. */
function iconsInUse() {
  const glyphs = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const names = [join(MOBILE, 'src'), join(ROOT, 'core')]
    .flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((file) => file.name.endsWith('.js'))
    .map((file) => readFileSync(join(file.parentPath, file.name), 'utf8'))
    .flatMap((source) => source.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [])
    .flatMap((name) => [name, `${name}-outline`])
    .filter((name) => Object.hasOwn(glyphs, name));
  const characters = String.fromCodePoint(...new Set(names.map((name) => glyphs[name])));
  const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  return subsetFont(font, characters, { targetFormat: 'woff2' });
}

const face = ({ family, file, range = 'U+0-10FFFF' }) =>
  `@font-face{font-family:${family};font-display:block;src:url(${basename(file)});unicode-range:${range}}`;

/** Writes the fonts, and the style sheet that index.html links to, into the web build in `dist`. */
export async function writeWebFonts(dist) {
  const folder = join(dist, 'fonts');
  mkdirSync(folder);
  const slices = textSlices();
  for (const { file } of slices) copyFileSync(file, join(folder, basename(file)));
  const icons = { family: 'ionicons', file: join(folder, 'icons.woff2') };
  writeFileSync(icons.file, await iconsInUse());
  writeFileSync(join(folder, 'fonts.css'), [...slices, icons].map(face).join('\n'));
}
