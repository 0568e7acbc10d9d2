import { unzipSync } from 'fflate';

const textDecoder = new TextDecoder();

/** The text of each file of a package, by path. */
export type XmlFiles = Record<string, string>;

export function readXmlFiles(archive: Uint8Array): XmlFiles {
  const entries = Object.entries(unzipSync(archive, { filter: ({ originalSize }) => originalSize > 0 }));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, textDecoder.decode(bytes)]));
}

/** Splits the file at `path` after the first `startTag` and before the last `endTag`. */
export function splitXmlFile(
  files: XmlFiles,
  path: string,
  startTag: RegExp,
  endTag: string,
): { prefix: string; content: string; suffix: string } {
  const xml = files[path] ?? '';
  const match = startTag.exec(xml);
  const endIndex = xml.lastIndexOf(endTag);
  if (!match || endIndex < 0) throw new Error(`${path} lacks ${startTag.source} or ${endTag}`);
  const startIndex = match.index + match[0].length;
  return {
    prefix: xml.slice(0, startIndex),
    content: xml.slice(startIndex, endIndex),
    suffix: xml.slice(endIndex),
  };
}
