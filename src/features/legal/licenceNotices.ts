export interface LicensedComponent {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** The licence text, as indexes into `LicenceNotices.paragraphs`. */
  paragraphIndexes: number[];
}

/** Licences share most of their paragraphs, so each is stored once. */
export interface LicenceNotices {
  components: LicensedComponent[];
  paragraphs: string[];
}

export async function loadLicenceNotices(): Promise<LicenceNotices> {
  return (await import('./generated/licences.json')).default;
}
