import type { Photo } from '../images/photo';

export interface BackgroundRemover {
  /** Returns a transparent PNG trimmed to the foreground, or throws `no_foreground`. */
  removeBackground(photo: Photo, signal?: AbortSignal): Promise<Buffer>;
}
