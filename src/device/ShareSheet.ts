export interface ShareSheet {
  /** True on Android, where the receiver may still be reading the files after `shareFiles` resolves. */
  isReadDeferred: boolean;
  /** Shares cache files under their own names. Resolves in the same way when the user cancels. */
  shareFiles(uris: string[], mime: string): Promise<void>;
}
