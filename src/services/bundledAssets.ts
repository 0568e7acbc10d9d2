export interface BundledAssets {
  /** Returns a URI that `FileSystem` can read or copy, for the module ID of an imported asset. */
  getUri(moduleId: number): Promise<string>;
}
