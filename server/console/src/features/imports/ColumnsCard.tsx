import {IoChevronDown} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {Caption, Card, OptionList} from '@/ui';
import styles from './ColumnsCard.module.css';
import type {ImportOptions} from './upload';

interface ColumnsCardProps {
  preview: Schemas['ImportPreview'];
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
}

export function ColumnsCard({
  preview: {columns, fields},
  options,
  onChangeOptions,
}: ColumnsCardProps) {
  // The preview lags behind `options` while the server reads the file again.
  const mapping = options.columns?.split(',') ?? columns.map(column => column.field ?? '');
  const fieldOptions = [{value: '', label: 'Ignore'}, ...fields];

  function setField(columnIndex: number, field: string) {
    onChangeOptions({...options, columns: mapping.with(columnIndex, field).join(',')});
  }

  return (
    <Card
      title="Columns"
      description={`${mapping.filter(Boolean).length} of ${columns.length} are used. Change any that are wrong.`}
      isFlush>
      <ul className={styles.columns}>
        {columns.map(({header, sampleValues}, index) => {
          const name = header || `Column ${index + 1}`;
          return (
            <li key={index}>
              <div className={styles.source}>
                <strong>{name}</strong>
                <Caption>{sampleValues.join(' · ') || 'Empty in the first rows'}</Caption>
              </div>
              <div className={styles.field} data-ignored={!mapping[index]}>
                <select
                  aria-label={`Read ${name} as`}
                  value={mapping[index]}
                  onChange={event => setField(index, event.target.value)}>
                  <OptionList options={fieldOptions} />
                </select>
                <IoChevronDown />
              </div>
            </li>
          );
        })}
      </ul>
    </Card>
  );
}
