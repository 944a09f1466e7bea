import {formatByteCount} from '@dewmark/domain';
import {IoDocumentTextOutline} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {Button, Caption, Card, createOptions, IconTile, SelectField} from '@/ui';
import styles from './FileCard.module.css';
import type {ImportOptions, Upload} from './upload';

/** A smaller file would read "0 KB". */
const MIN_DISPLAYED_BYTES = 1024;
const ENCODING_OPTIONS = createOptions({
  'utf-8': 'Unicode (UTF-8 or 16)',
  'windows-1252': 'Windows-1252 (Excel)',
});
const DATE_ORDER_OPTIONS = createOptions({
  '': 'UK, and flag US dates',
  dayFirst: 'UK: day first',
  monthFirst: 'US: month first',
});

interface FileCardProps {
  upload: Upload;
  preview: Schemas['ImportPreview'];
  onChangeOptions: (options: ImportOptions) => void;
  onRestart: () => void;
}

export function FileCard({
  upload: {kind, file, options},
  preview: {sheetName, sheetNames},
  onChangeOptions,
  onRestart,
}: FileCardProps) {
  function setOption(name: keyof ImportOptions, value: string) {
    onChangeOptions({...options, [name]: value || undefined});
  }

  return (
    <Card>
      <div className={styles.layout}>
        <div className={styles.file}>
          <IconTile icon={IoDocumentTextOutline} />
          <div>
            <strong>{file.name}</strong>
            <Caption>{formatByteCount(Math.max(file.size, MIN_DISPLAYED_BYTES))}</Caption>
          </div>
          <Button variant="text" size="small" onClick={onRestart}>
            Change file
          </Button>
        </div>
        {sheetNames.length > 1 && (
          <SelectField
            label="Sheet"
            options={sheetNames.map(name => ({value: name, label: name}))}
            value={options.sheet ?? sheetName ?? ''}
            onChange={event =>
              onChangeOptions({...options, sheet: event.target.value, columns: undefined})
            }
          />
        )}
        {sheetName === null && (
          <SelectField
            label="Text encoding"
            options={ENCODING_OPTIONS}
            value={options.encoding ?? 'utf-8'}
            onChange={event => setOption('encoding', event.target.value)}
          />
        )}
        {kind.collection === 'cases' && (
          <SelectField
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={options.dateOrder ?? ''}
            onChange={event => setOption('dateOrder', event.target.value)}
          />
        )}
      </div>
    </Card>
  );
}
