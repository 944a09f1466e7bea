import {useEffect, useRef} from 'react';
import {IoCheckmark} from 'react-icons/io5';
import styles from './StepIndicator.module.css';

const STEP_LABELS = ['Choose a file', 'Check', 'Import'] as const;

export function StepIndicator({currentStep}: {currentStep: (typeof STEP_LABELS)[number] | 'Done'}) {
  const listRef = useRef<HTMLOListElement>(null);
  const currentIndex =
    currentStep === 'Done' ? STEP_LABELS.length : STEP_LABELS.indexOf(currentStep);

  // A new step removes the focused button, so focus and scroll position return to the top.
  useEffect(() => listRef.current?.focus(), []);

  return (
    <ol ref={listRef} className={styles.steps} aria-label="Import steps" tabIndex={-1}>
      {STEP_LABELS.map((label, index) => (
        <li
          key={label}
          aria-current={index === currentIndex ? 'step' : undefined}
          data-done={index < currentIndex}>
          <span className={styles.marker} aria-hidden>
            {index < currentIndex ? <IoCheckmark size={16} /> : index + 1}
          </span>
          {label}
        </li>
      ))}
    </ol>
  );
}
