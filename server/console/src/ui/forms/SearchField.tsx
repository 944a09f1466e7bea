import {LIMITS} from '@dewmark/domain';
import {useState} from 'react';
import {IoSearchOutline} from 'react-icons/io5';
import {useDebouncedCallback} from 'use-debounce';
import styles from './Fields.module.css';

const DEBOUNCE_DELAY_MS = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  /** Called after a pause in typing, and on blur. */
  onChange: (value: string) => void;
}

export function SearchField({label, value, onChange}: SearchFieldProps) {
  // Holds the text while the user types, because `value` lags behind by the debounce delay.
  const [draft, setDraft] = useState<string | null>(null);
  const commitDraft = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS);

  return (
    <div className={styles.search}>
      <IoSearchOutline size={18} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.nameLength}
        value={draft ?? value}
        onChange={event => {
          setDraft(event.target.value);
          commitDraft(event.target.value);
        }}
        onBlur={() => {
          commitDraft.flush();
          setDraft(null);
        }}
      />
    </div>
  );
}
