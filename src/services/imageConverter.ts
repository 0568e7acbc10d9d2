export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImageConverter {
  /**
   * Decodes a JPG, PNG or HEIC file and writes an upright JPEG, with no side over `maxSidePixels`, to
   * `targetUri`. Rejects when the image does not decode.
   */
  convertToJpeg(sourceUri: string, targetUri: string, maxSidePixels: number): Promise<ImageFile>;
}
