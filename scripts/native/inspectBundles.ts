/**
 * Fails when a bundle holds development code or uses an API that Hermes lacks, which the browser preview would hide.
 * Usage: tsx scripts/native/inspectBundles.ts BUNDLE.js...   (each with BUNDLE.js.map beside it)
 */
import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapping } from 'node:module';
import packageJson from '../../package.json';
import { findMissingApis } from './findMissingApis';
import reviewedApis from './reviewedApis.json';

const REVIEWED_APIS: Record<string, { names: string[]; reason: string } | undefined> = reviewedApis;

/** Returns null for the app's own source. */
function getPackageName(sourcePath: string): string | null {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? null;
}

function findDevelopmentCode(sourcePaths: string[]): string[] {
  const developmentPaths = sourcePaths.filter((path) => {
    const packageName = getPackageName(path);
    return packageName ? packageName in packageJson.devDependencies : /^\/?(dev|test|bench)\//.test(path);
  });
  return developmentPaths.map((path) => `${path} is development code`);
}

/** A library may name a missing API where it tests for it with `typeof`, or in code that the app never reaches. */
function isAcceptedUse(name: string, sourcePath: string, source: string): boolean {
  const packageName = getPackageName(sourcePath);
  if (packageName === null) return false;
  const hasGuard = new RegExp(`typeof[ (]+(\\w+\\.)*${name.replaceAll('$', '\\$')}\\b`).test(source);
  return hasGuard || (REVIEWED_APIS[packageName]?.names.includes(name) ?? false);
}

function findUnsupportedCode(code: string, sourceMap: SourceMap): string[] {
  const { sources, sourcesContent } = sourceMap.payload;
  return findMissingApis(code).flatMap(({ name, lineIndex, columnIndex }) => {
    const { originalSource } = sourceMap.findEntry(lineIndex, columnIndex) as Partial<SourceMapping>;
    // Metro's prelude and polyfills have no path.
    if (!originalSource?.startsWith('/')) return [];
    const source = sourcesContent[sources.indexOf(originalSource)] ?? '';
    return isAcceptedUse(name, originalSource, source) ? [] : `${originalSource} uses ${name}`;
  });
}

function inspectBundle(bundlePath: string): void {
  const sourceMap = new SourceMap(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const { sources } = sourceMap.payload;
  const problems = new Set([
    ...findDevelopmentCode(sources),
    ...findUnsupportedCode(readFileSync(bundlePath, 'utf8'), sourceMap),
  ]);
  console.log(
    [`${bundlePath}: ${sources.length} modules, ${problems.size} problems`, ...problems].join('\n  '),
  );
  if (problems.size > 0) process.exitCode = 1;
}

process.argv.slice(2).forEach(inspectBundle);
