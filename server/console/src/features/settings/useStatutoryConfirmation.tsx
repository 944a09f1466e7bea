import {useState} from 'react';
import {ApiError} from '@/api';
import {Banner, ConfirmDialog} from '@/ui';

type SaveSetting = (isConfirmed: boolean) => Promise<void>;

/**
 * The API refuses a setting that gives later dates than the regulations, and names each statutory
 * figure. This shows those figures, and repeats the request when the user confirms.
 */
export function useStatutoryConfirmation() {
  const [refusal, setRefusal] = useState<{error: ApiError; saveSetting: SaveSetting} | null>(null);

  async function saveWithConfirmation(saveSetting: SaveSetting): Promise<void> {
    try {
      await saveSetting(false);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'confirmation_required')) {
        throw error;
      }
      setRefusal({error, saveSetting});
    }
  }

  const confirmationDialog = refusal && (
    <ConfirmDialog
      title="Allow dates later than Awaab’s Law?"
      confirmLabel="Allow later dates"
      isDestructive
      onConfirm={() => refusal.saveSetting(true)}
      onClose={() => setRefusal(null)}>
      {refusal.error.errors.map(({field, message}) => (
        <Banner key={field} tone="warning">
          {message}
        </Banner>
      ))}
      <p>
        If the law applies to your homes, a case could show as on track after its legal deadline has
        passed. Your confirmation is recorded in the change log.
      </p>
    </ConfirmDialog>
  );

  return {saveWithConfirmation, confirmationDialog};
}
