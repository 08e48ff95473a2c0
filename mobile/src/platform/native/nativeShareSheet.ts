import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';
import { toFileUrl } from './fileUrl';

export const nativeShareSheet: ShareSheet = {
  async shareFiles({ paths, mimeType, message }) {
    const urls = paths.map(toFileUrl);
    // Android sends `urls` as ACTION_SEND_MULTIPLE, which fewer apps accept.
    const files = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...files, type: mimeType, message, failOnCancel: false });
  },
};
