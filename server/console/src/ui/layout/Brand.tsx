import markUrl from '@/assets/mark.svg';
import styles from './Brand.module.css';

export function Brand() {
  return (
    <span className={styles.brand}>
      <img src={markUrl} alt="" width={36} height={36} />
      Dewmark
    </span>
  );
}
