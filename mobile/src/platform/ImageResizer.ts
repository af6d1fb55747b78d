export interface ResizeOptions {
  maxEdgePixels: number;
  format: 'JPEG' | 'PNG';
  /** 0–100; ignored for PNG. */
  quality: number;
}

export interface ImageResizer {
  /** Writes an upright, never enlarged copy without metadata and returns its temporary URI. */
  resizeImage(uri: string, options: ResizeOptions): Promise<string>;
}
