export type PhotoSource = 'camera' | 'library';

export interface Photos {
  /** A shrunk JPEG in base64, or null if the person backs out. Rejects in words for them. */
  take(source: PhotoSource): Promise<string | null>;
  /** The picture of a `take` that never ended, because Android closed the app behind the camera. */
  recover(): Promise<string | null>;
}
