import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services/adapters';

export const sharing: Sharing = {
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
