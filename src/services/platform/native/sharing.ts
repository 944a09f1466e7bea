import Share from 'react-native-share';
import type {Sharing} from '../system';
import {writeTemporaryFile} from './files';

/** A file name can contain an address, whose "/", "#" or spaces would break the path or the URL. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w.-]+/g, '-');
}

export const sharing: Sharing = {
  async shareText({title, text}) {
    await Share.open({title, subject: title, message: text, failOnCancel: false});
  },

  // Android resolves before the receiving app reads the file, so it stays until the next launch.
  async shareFile({fileName, contentType, bytes}) {
    const path = await writeTemporaryFile(sanitizeFileName(fileName), bytes);
    await Share.open({url: `file://${path}`, type: contentType, failOnCancel: false});
  },
};
