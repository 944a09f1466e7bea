import type {Tone} from '../tone';
import styles from './Badge.module.css';

export function Avatar({name, tone = 'brand'}: {name: string; tone?: Tone}) {
  const [firstInitial, ...otherInitials] = name.split(/\s+/).map(word => [...word][0]);
  return (
    <span className={styles.avatar} data-tone={tone} aria-hidden>
      {firstInitial}
      {otherInitials.at(-1)}
    </span>
  );
}
