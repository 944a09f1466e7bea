import type {ReactNode} from 'react';
import styles from './DescriptionList.module.css';

export function DescriptionList({items}: {items: readonly {label: string; value: ReactNode}[]}) {
  return (
    <dl className={styles.list}>
      {items.map(({label, value}) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
