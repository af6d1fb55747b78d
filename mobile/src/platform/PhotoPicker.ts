export type PhotoSource = 'camera' | 'gallery';

export type PickResult =
  { status: 'picked'; uri: string } | { status: 'canceled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickResult>;
}
