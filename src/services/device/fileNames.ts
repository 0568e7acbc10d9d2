import documentTypes from './documentTypes.json';

/** Returns the decoded last segment of `uri`. */
export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

/** An Android provider may report a name without an extension, which alone tells a CSV file from other text. */
export function addMissingExtension(name: string, mimeType: string | null | undefined): string {
  if (!mimeType || /\.[a-z]{2,5}$/i.test(name)) return name;
  const type = documentTypes.find(({ mimeTypes }) => mimeTypes.includes(mimeType));
  return type ? `${name}.${type.extension}` : name;
}
