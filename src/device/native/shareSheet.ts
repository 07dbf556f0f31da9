import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { ShareSheet } from '../ShareSheet';

export const shareSheet: ShareSheet = {
  isReadDeferred: Platform.OS === 'android',

  async shareFiles(uris, mime) {
    const [firstUri] = uris;
    // expo-sharing takes only one file.
    if (firstUri && uris.length === 1) await shareAsync(firstUri, { mimeType: mime });
    else await Share.open({ urls: uris, type: mime, failOnCancel: false });
  },
};
