import type {Sharing} from '../../src/services/platform';
import {deviceActivity} from '../state/deviceActivity';

/** Shared text is listed in the preview's controls, and a shared file is downloaded. */
export const sharing: Sharing = {
  async shareText(sharedText) {
    deviceActivity.updateState({
      sharedTexts: [...deviceActivity.getState().sharedTexts, sharedText],
    });
  },
  async shareFile({fileName, contentType, bytes}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], {type: contentType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
