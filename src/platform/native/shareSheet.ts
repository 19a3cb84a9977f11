import Share from 'react-native-share';
import type { ShareSheet } from '../files';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, name, mimeType }) {
    await Share.open({ url: uri, type: mimeType, subject: name, failOnCancel: false });
  },
};
