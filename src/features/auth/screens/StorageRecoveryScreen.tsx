import {useState, useTransition} from 'react';
import type {RecoveryReason} from '../../../services/session';
import {BrandedScreen} from '../../../shared/components/layout';
import {AppText, Banner, Button, ConfirmDialog} from '../../../shared/components/ui';
import {useSessionManager} from '../../../shared/hooks';

const EXPLANATIONS: Record<RecoveryReason, string> = {
  keychainUnavailable:
    'This device’s secure storage did not respond. Unlock or restart the device, then try again.',
  keyMissing:
    'The key that protects your work is not on this device. This can happen after a restore from a backup.',
  databaseUnreadable:
    'Your saved work could not be read. Check that the device has free space, restart it, then try again.',
};

export function StorageRecoveryScreen({
  reason,
  canErase,
}: {
  reason: RecoveryReason;
  canErase: boolean;
}) {
  const sessionManager = useSessionManager();
  const [isRetrying, startRetry] = useTransition();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function eraseLocalData() {
    setIsConfirmingErase(false);
    void sessionManager.eraseLocalData();
  }

  return (
    <BrandedScreen footnote="Everything that has synced is safe on the server.">
      <Banner
        tone="warning"
        icon="lock-closed"
        title="Dewmark cannot open its storage"
        message="Nothing has been changed or deleted."
      />
      <AppText color="secondaryText">{EXPLANATIONS[reason]}</AppText>
      <Button
        label="Try again"
        icon="refresh"
        isLoading={isRetrying}
        onPress={() => startRetry(sessionManager.restoreSession)}
      />
      {canErase && (
        <>
          <Button
            label="Sign out"
            variant="secondary"
            onPress={() => sessionManager.signOut({discardQueue: false})}
          />
          <Button
            label="Erase and start again"
            variant="secondary"
            icon="trash-outline"
            onPress={() => setIsConfirmingErase(true)}
          />
        </>
      )}
      {isConfirmingErase && (
        <ConfirmDialog
          title="Erase your work on this device?"
          message="Anything that has not synced is lost for good. Your synced cases download again."
          confirmLabel="Erase"
          isDestructive
          onConfirm={eraseLocalData}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </BrandedScreen>
  );
}
