// Writes assets/licences.json, which Settings shows. Run it after changing the dependencies.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface Notice {
  name: string;
  licence: string;
  text: string;
}

/** Dependencies of Expo and React Native that run only at build time. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@sinclair\/|@testing-library\/|@radix-ui\/|@expo\/(?!vector-icons|metro-runtime|ui)|@react-native\/(codegen|community-cli|gradle|dev)|babel-|metro|jest-|hermes-|expo-modules-autolinking|expo-dev-|react-devtools|canvaskit|yargs|commander|vaul)/;

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const APACHE_TEXT = readText('assets/models/LICENSE');

const NATIVE_NOTICES: Notice[] = [
  {
    name: 'MediaPipe Selfie Segmentation',
    licence: 'Apache-2.0',
    text: `${readText('assets/models/NOTICE.md')}\n\n${APACHE_TEXT}`,
  },
  { name: 'AndroidX (CameraX, Media3, HeifWriter)', licence: 'Apache-2.0', text: APACHE_TEXT },
  { name: 'LiteRT', licence: 'Apache-2.0', text: APACHE_TEXT },
  {
    name: 'ML Kit (Android)',
    licence: 'ML Kit Terms of Service',
    text: 'Text and barcode recognition on Android use ML Kit by Google, under the ML Kit Terms of Service.',
  },
  { name: 'Skia', licence: 'BSD-3-Clause', text: readText('node_modules/canvaskit-wasm/LICENSE') },
  { name: 'SQLite', licence: 'Public domain', text: 'SQLite is in the public domain.' },
];

function collectNotices(dependencyNames: string[], notices = new Map<string, Notice>()): Notice[] {
  for (const name of dependencyNames) {
    const directory = path.join('node_modules', name);
    if (notices.has(name) || BUILD_TOOL_PATTERN.test(name) || !existsSync(directory)) continue;
    const manifest = JSON.parse(readText(path.join(directory, 'package.json')));
    const licence = manifest.license ?? 'See the notice';
    const texts = readdirSync(directory)
      .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
      .map((fileName) => readText(path.join(directory, fileName)));
    const text = texts.join('\n\n') || `${name} is distributed under the ${licence} licence.`;
    notices.set(name, { name, licence, text });
    collectNotices(Object.keys(manifest.dependencies ?? {}), notices);
  }
  return [...notices.values()];
}

const { dependencies } = JSON.parse(readText('package.json'));
// Most licences repeat the same paragraphs, so each is stored once.
const paragraphs: string[] = [];
const notices = [...NATIVE_NOTICES, ...collectNotices(Object.keys(dependencies))]
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .map(({ name, licence, text }) => ({
    name,
    licence,
    paragraphIndexes: text
      .trim()
      .split(/\n\s*\n/)
      .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
      .map((paragraph) => {
        if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
        return paragraphs.indexOf(paragraph);
      }),
  }));

writeFileSync('assets/licences.json', `${JSON.stringify({ notices, paragraphs })}\n`);
console.log(`Wrote ${notices.length} notices.`);
