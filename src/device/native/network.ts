import { File, UploadType } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from '../Network';

/** A refused download has its HTTP status only in the error message, with a colon on Android and without on iOS. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

export const network: Network = {
  // isInternetReachable is false on Android for a local network without internet access.
  isConnected: async () => (await getNetworkStateAsync()).isConnected === true,

  subscribeToConnection(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },

  fetch: (input, options) => fetch(input, options),
  openWebSocket: (url) => new WebSocket(url),

  async uploadFile({ url, headers, fileUri, signal, onProgress }) {
    const { status, body } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      // A background session waits for a connection instead of failing, and outlives the no-progress timeout.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return { status, body };
  },

  async downloadFile({ url, headers, fileUri, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, new File(fileUri), {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return { status: 200 };
    } catch (error) {
      const status = error instanceof Error ? DOWNLOAD_STATUS_PATTERN.exec(error.message)?.[1] : undefined;
      if (status === undefined) throw error;
      return { status: Number(status) };
    }
  },
};
