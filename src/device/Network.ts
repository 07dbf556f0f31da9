export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

/** Transfers stream outside JavaScript memory. They resolve on any HTTP status, and reject on abort or connection loss. */
export interface Network {
  /** True on any network, with or without internet access. */
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
  fetch: typeof fetch;
  openWebSocket(url: string): WebSocket;
  /** Sends the file with PUT, as the multipart field `file`. */
  uploadFile(request: TransferRequest): Promise<{ status: number; body: string }>;
  /** May leave a partial file at `fileUri` when it fails. */
  downloadFile(request: TransferRequest): Promise<{ status: number }>;
}
