export type PickedPhoto = {
  /** A local URI for showing the photo. */
  uri: string;
  /** A value for `FormData.append`. */
  uploadPart: Blob;
};

export interface PhotoService {
  /** Opens the system photo picker, which needs no permission. Resolves to null on cancel. */
  pickSquarePhoto(): Promise<PickedPhoto | null>;
}
