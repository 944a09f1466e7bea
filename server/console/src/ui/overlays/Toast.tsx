import * as RadixToast from '@radix-ui/react-toast';
import {createContext, type ReactNode, use, useCallback, useState} from 'react';
import {IoAlertCircle, IoCheckmarkCircle, IoClose} from 'react-icons/io5';
import {IconButton} from '../actions/Button';
import styles from './Toast.module.css';

/** An error stays until it is dismissed. */
const DURATIONS_MS = {success: 5000, danger: Infinity};

type ToastTone = keyof typeof DURATIONS_MS;
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a message in place of the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return showToast;
}

export function ToastProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<{id: number; message: string; tone: ToastTone} | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast(previous => ({id: (previous?.id ?? 0) + 1, message, tone}));
  }, []);

  return (
    <RadixToast.Provider>
      <ToastContext value={showToast}>{children}</ToastContext>
      {toast && (
        <RadixToast.Root
          key={toast.id}
          className={styles.toast}
          data-tone={toast.tone}
          duration={DURATIONS_MS[toast.tone]}
          onOpenChange={() => setToast(null)}>
          {toast.tone === 'success' ? <IoCheckmarkCircle size={20} /> : <IoAlertCircle size={20} />}
          <RadixToast.Description>{toast.message}</RadixToast.Description>
          <RadixToast.Close asChild>
            <IconButton icon={IoClose} label="Dismiss" />
          </RadixToast.Close>
        </RadixToast.Root>
      )}
      <RadixToast.Viewport className={styles.viewport} />
    </RadixToast.Provider>
  );
}
