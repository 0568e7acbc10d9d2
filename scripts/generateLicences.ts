// Writes the notices that the "Open-source licences" screen shows. Run it after changing a dependency.

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { LicenceNotices } from '@/features/legal/licenceNotices';

const PROJECT_DIRECTORY = join(__dirname, '..');
const OUTPUT_PATH = join(PROJECT_DIRECTORY, 'src/features/legal/generated/licences.json');
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice|ofl)/i;
const PHONE_TARGETS = ['aarch64-apple-ios', 'aarch64-linux-android'];

/** Dependencies of Expo and React Native that run on the developer's computer and are not in the app. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime$)|@expo\/(cli|config|metro(?!-runtime)|fingerprint|image-utils|plist|env|prebuild|local-build|schema|json-file|spawn)|@react-native\/(codegen|community-cli|gradle|babel|metro)|@testing-library\/|@types\/|babel-|metro-source-map|expo-(modules-autolinking|dev-)|react-devtools|hermes-compiler|jest-|yargs$|tinyglobby$|commander$|semver$|ws$)/;

interface Component {
  name: string;
  licence: string;
  /** Where its licence files are. */
  directory?: string;
}

/** Linked by the local modules' Gradle files. */
const ANDROID_LIBRARIES: Component[] = [
  { name: 'JNA (Android)', licence: 'Apache-2.0' },
  { name: 'ML Kit text recognition (Android)', licence: 'ML Kit Terms of Service' },
  { name: 'Google Play Billing Library (Android)', licence: 'Android Software Development Kit License' },
];

interface PackageManifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (fromDirectory === PROJECT_DIRECTORY) throw new Error(`The package ${name} is not installed`);
  return findPackageDirectory(name, dirname(fromDirectory));
}

function collectPackages(
  directory: string,
  components = new Map<string, Component>(),
): Map<string, Component> {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (components.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const packageDirectory = findPackageDirectory(name, directory);
    components.set(name, {
      name,
      licence: readManifest(packageDirectory).license ?? '',
      directory: packageDirectory,
    });
    collectPackages(packageDirectory, components);
  }
  return components;
}

function runCargo(...cargoArguments: string[]): string {
  return execFileSync('cargo', cargoArguments, {
    cwd: join(PROJECT_DIRECTORY, 'engine'),
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
}

function listCrates(): Component[] {
  const targetArguments = PHONE_TARGETS.flatMap((target) => ['--target', target]);
  const tree = runCargo(
    'tree',
    '-p',
    'plainleaf-ffi',
    '-e',
    'normal,no-proc-macro',
    '--prefix',
    'none',
    ...targetArguments,
  );
  const linkedCrates = new Set(tree.split('\n').map((line) => line.split(' ', 2).join(' ')));
  const packages: { name: string; version: string; license: string | null; manifest_path: string }[] =
    JSON.parse(runCargo('metadata', '--format-version', '1')).packages;
  return packages
    .filter(({ name, version }) => linkedCrates.has(`${name} v${version}`) && !name.startsWith('plainleaf-'))
    .map(({ name, license, manifest_path }) => ({
      name,
      licence: license ?? '',
      directory: dirname(manifest_path),
    }));
}

function readLicenceTexts(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(join(directory, entry.name), 'utf8'))
    .map((text) => text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()))
    .flat()
    .filter(Boolean);
}

const componentsByName = new Map([
  ...ANDROID_LIBRARIES.map((library) => [library.name, library] as const),
  ...collectPackages(PROJECT_DIRECTORY),
  ...listCrates().map((crate) => [`${crate.name} (Rust)`, crate] as const),
]);
const paragraphIndexes = new Map<string, number>();
const components = [...componentsByName]
  .sort(([left], [right]) => left.replace('@', '').localeCompare(right.replace('@', ''), 'en'))
  .map(([name, { licence, directory }]) => ({
    name,
    licence,
    paragraphIndexes: (directory ? readLicenceTexts(directory) : []).map((paragraph) => {
      if (!paragraphIndexes.has(paragraph)) paragraphIndexes.set(paragraph, paragraphIndexes.size);
      return paragraphIndexes.get(paragraph) ?? 0;
    }),
  }));
const notices: LicenceNotices = { components, paragraphs: [...paragraphIndexes.keys()] };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices)}\n`);
