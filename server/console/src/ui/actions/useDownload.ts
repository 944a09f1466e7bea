import {useTransition} from 'react';
import {getErrorMessage} from '@/api';
import {useToast} from '../overlays/Toast';

export function saveFile(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saves the result of an `httpClient` request with `parseAs: 'blob'`. A failure shows a toast. */
export function useDownload() {
  const showToast = useToast();
  const [isDownloading, startTransition] = useTransition();

  function downloadFile(fileName: string, request: Promise<{data?: Blob}>): void {
    startTransition(async () => {
      try {
        const {data = new Blob()} = await request;
        saveFile(fileName, data);
      } catch (error) {
        showToast(getErrorMessage(error), 'danger');
      }
    });
  }

  return {downloadFile, isDownloading};
}
