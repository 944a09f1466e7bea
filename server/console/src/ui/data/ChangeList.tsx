import type {FieldChange} from '@dewmark/domain';
import {IoArrowForward} from 'react-icons/io5';
import {Caption} from './Caption';
import styles from './ChangeList.module.css';

export function ChangeList({changes}: {changes: readonly FieldChange[]}) {
  return (
    <ul className={styles.changes}>
      {changes.map(({label, before, after}, index) => (
        <li key={index}>
          <Caption>{label}</Caption>
          {before !== null && <del data-tone="danger">{before}</del>}
          {before !== null && after !== null && (
            <IoArrowForward role="img" aria-label="changed to" />
          )}
          {after !== null && <ins data-tone={before === null ? 'neutral' : 'success'}>{after}</ins>}
        </li>
      ))}
    </ul>
  );
}
