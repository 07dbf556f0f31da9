export type PickerSource = 'camera' | 'photos' | 'files';

export interface PickedFile {
  uri: string;
  /** Null for a camera capture. */
  filename: string | null;
  mime: string | null;
  /** True when `uri` is the picker's own copy, which the app must remove; false for the user's file. */
  isTemporary: boolean;
}

export interface FilePicker {
  /** Resolves to no files when the user cancels. */
  pickFiles(source: PickerSource): Promise<PickedFile[] | 'denied'>;
  /** Returns a result that arrived after Android destroyed the activity that asked for it. */
  getInterruptedPick(): Promise<PickedFile[]>;
}
