/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

const MODULE_NAMES = readdirSync('modules').filter((name) => !name.startsWith('.'));
const readConfig = (moduleName) =>
  JSON.parse(readFileSync(`modules/${moduleName}/expo-module.config.json`, 'utf8'));

function readNativeSource(moduleName, platform) {
  const { apple, android } = readConfig(moduleName);
  const path =
    platform === 'ios'
      ? `ios/${apple.modules[0]}.swift`
      : `android/src/main/java/${android.modules[0].replaceAll('.', '/')}.kt`;
  return readFileSync(`modules/${moduleName}/${path}`, 'utf8');
}

/** Returns entries such as `AsyncFunction runJob/2`, where 2 is the count of parameters from JavaScript. */
function listNativeMembers(source) {
  const definitions = source.matchAll(/\b(Name|Events)\("(\w+)"\)/g);
  const functions = source.matchAll(/\b((?:Async)?Function)\("(\w+)"\)[^{]*\{([^{}]*?)(?:->|\bin\b)/g);
  const countParameters = (list) => (list.match(/\w+: (?!Promise)/g) ?? []).length;
  return [
    ...[...definitions].map(([, kind, name]) => `${kind} ${name}`),
    ...[...functions].map(([, kind, name, parameters]) => `${kind} ${name}/${countParameters(parameters)}`),
  ].sort();
}

function listDeclaredMembers(moduleName, platform) {
  const source = readFileSync(`modules/${moduleName}/index.ts`, 'utf8');
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const isOnPlatform = (method) =>
    ts.getJSDocTags(method).every((tag) => tag.tagName.text !== 'platform' || tag.comment === platform);
  const methods = statements.find(ts.isClassDeclaration).members.filter(isOnPlatform);
  const eventsType = statements.find(
    (node) => ts.isTypeAliasDeclaration(node) && /Events$/.test(node.name.text),
  );
  return [
    `Name ${source.match(/requireNativeModule<\w+>\('(\w+)'\)/)[1]}`,
    ...(eventsType?.type.members ?? []).map((event) => `Events ${event.name.text}`),
    ...methods.map(({ name, parameters, type }) => {
      const kind = type.getText().startsWith('Promise') ? 'AsyncFunction' : 'Function';
      return `${kind} ${name.text}/${parameters.length}`;
    }),
  ].sort();
}

function runAutolinking(command, platform, projectDirectory) {
  const parameters = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  const options = { cwd: projectDirectory, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync('npx', ['--no-workspaces', ...parameters], options));
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  const configKey = platform === 'ios' ? 'apple' : 'android';
  const resolveExpoModules = (directory) => runAutolinking('resolve', configKey, directory).modules;

  test.each(MODULE_NAMES)('%s has the functions and events that its TypeScript declares', (moduleName) => {
    const nativeMembers = listNativeMembers(readNativeSource(moduleName, platform));

    expect(nativeMembers).toEqual(listDeclaredMembers(moduleName, platform));
  });

  test.each(['.', 'dev/phone'])('the project in %s links the class of every local module', (directory) => {
    const linkedModules = resolveExpoModules(directory);

    for (const moduleName of MODULE_NAMES) {
      const linkedModule = linkedModules.find(({ packageName }) => packageName === moduleName);
      expect(JSON.stringify(linkedModule)).toContain(`"${readConfig(moduleName)[configKey].modules[0]}"`);
    }
  });

  test('dev/phone links every library that the app links', () => {
    const listLibraries = (directory) => [
      ...resolveExpoModules(directory).map(({ packageName }) => packageName),
      ...Object.keys(runAutolinking('react-native-config', platform, directory).dependencies),
    ];

    expect(listLibraries('dev/phone')).toEqual(expect.arrayContaining(listLibraries('.')));
  });
});
