/** Paths are relative to the app's document directory, which moves between iOS updates. */
export interface FileService {
  /** Returns a URI that an image view can load, or `null` when the file does not exist. */
  findUri(path: string): Promise<string | null>;
  /** Creates missing directories. The file appears whole or not at all. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  /** Returns the value that `FormData.append` takes for the JPEG file at `uri`. */
  createJpegFormPart(uri: string): Promise<Blob>;
}

export interface ImageService {
  /** Returns the image as JPEG, scaled down to a long edge of at most `longEdgePx`. */
  resizeToJpeg(uri: string, longEdgePx: number): Promise<Uint8Array>;
}
