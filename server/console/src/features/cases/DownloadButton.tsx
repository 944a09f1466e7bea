import {IoDownloadOutline} from 'react-icons/io5';
import {Button, useDownload} from '@/ui';

interface DownloadButtonProps {
  label: string;
  fileName: string;
  requestFile: () => Promise<{data?: Blob}>;
}

export function DownloadButton({label, fileName, requestFile}: DownloadButtonProps) {
  const {downloadFile, isDownloading} = useDownload();
  return (
    <Button
      size="small"
      icon={IoDownloadOutline}
      isLoading={isDownloading}
      onClick={() => downloadFile(fileName, requestFile())}>
      {label}
    </Button>
  );
}
