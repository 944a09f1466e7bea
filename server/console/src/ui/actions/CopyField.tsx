import {IoCopyOutline} from 'react-icons/io5';
import {useToast} from '../overlays/Toast';
import {IconButton} from './Button';
import styles from './CopyField.module.css';

/** Shows a value that the user pastes elsewhere, such as a key or a redirect address. */
export function CopyField({label, value}: {label: string; value: string}) {
  const showToast = useToast();

  async function copyValue() {
    try {
      await navigator.clipboard.writeText(value);
      showToast('Copied');
    } catch {
      showToast('Your browser blocked copying. Select the text and copy it yourself.', 'danger');
    }
  }

  return (
    <div role="group" aria-label={label}>
      <p className={styles.label}>{label}</p>
      <div className={styles.value}>
        <code>{value}</code>
        <IconButton icon={IoCopyOutline} label="Copy" onClick={copyValue} />
      </div>
    </div>
  );
}
