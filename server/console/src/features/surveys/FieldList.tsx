import type {DescribedField} from '@dewmark/domain';
import {clsx} from 'clsx';
import styles from './Report.module.css';

export function FieldList({fields}: {fields: DescribedField[]}) {
  return (
    <dl className={styles.fields}>
      {fields.map(({label, value, isLongText}) => (
        <div key={label} className={clsx(isLongText && styles.longField)}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
