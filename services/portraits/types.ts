/** Images travel as base64-encoded JPEG. */
export interface PhotoPicker {
  /** Resolves to a square photo, or to `undefined` when the user cancels. */
  pickPortrait(): Promise<string | undefined>;
}

/** A portrait never changes: a new picture gets a new id. */
export interface PortraitStore {
  listIds(): Promise<string[]>;
  /** Resolves to `undefined` when this device does not have the portrait. */
  read(portraitId: string): Promise<string | undefined>;
  write(portraitId: string, jpegBase64: string): Promise<void>;
  remove(portraitId: string): Promise<void>;
}
