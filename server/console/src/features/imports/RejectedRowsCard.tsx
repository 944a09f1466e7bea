import {formatCount, LIMITS} from '@dewmark/domain';
import {IoDownloadOutline} from 'react-icons/io5';
import {httpClient, type Schemas} from '@/api';
import {Badge, Button, Card, useDownload} from '@/ui';
import styles from './RejectedRowsCard.module.css';
import {buildUploadRequest, type Upload} from './upload';

interface RejectedRowsCardProps {
  upload: Upload;
  /** The first of `totalCount` rows. */
  rows: Schemas['RejectedRow'][];
  totalCount: number;
}

export function RejectedRowsCard({upload, rows, totalCount}: RejectedRowsCardProps) {
  const {downloadFile, isDownloading} = useDownload();
  const truncationNote = rows.length < totalCount ? `These are the first ${rows.length}. ` : '';

  function downloadRows() {
    const format = totalCount > LIMITS.xlsxExportRows ? 'csv' : 'xlsx';
    downloadFile(
      `${upload.file.name.replace(/\.\w+$/, '')}-rejected.${format}`,
      httpClient.POST(`/${upload.kind.collection}/imports/rejected-rows`, {
        ...buildUploadRequest(upload),
        params: {query: {...upload.options, format}},
        parseAs: 'blob',
      }),
    );
  }

  return (
    <Card
      title={formatCount(totalCount, 'rejected row')}
      description={`${truncationNote}You can correct the download and import it.`}
      actions={
        <Button
          size="small"
          icon={IoDownloadOutline}
          isLoading={isDownloading}
          onClick={downloadRows}>
          Download rejected rows
        </Button>
      }
      isFlush>
      <ul className={styles.rows}>
        {rows.map(({rowNumber, reason}) => (
          <li key={rowNumber}>
            <Badge tone="danger">Row {rowNumber}</Badge> {reason}
          </li>
        ))}
      </ul>
    </Card>
  );
}
