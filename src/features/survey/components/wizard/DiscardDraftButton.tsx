import {formatSurveyCounts} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {Row} from '../../../../shared/components/layout';
import {Button, ConfirmDialog, useShowToast} from '../../../../shared/components/ui';
import {useShowError} from '../../../../shared/hooks';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';

export function DiscardDraftButton() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const {discardDraft} = useDraftEditor();
  const [isConfirming, setIsConfirming] = useState(false);
  const consequence = useDraft(({record}) =>
    record.parentId
      ? 'The changes in this correction will be deleted. The sealed survey stays as it is.'
      : `Everything in it will be deleted (${formatSurveyCounts(record)}).`,
  );
  const {mutate, isPending} = useMutation({
    mutationFn: discardDraft,
    onSuccess() {
      showToast({message: 'Draft discarded'});
      navigation.dispatch(StackActions.pop());
    },
    onError: showError,
  });

  function confirmDiscard() {
    setIsConfirming(false);
    mutate();
  }

  return (
    <Row>
      <Button
        label="Discard draft"
        icon="trash-outline"
        variant="dangerLink"
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this draft?"
          message={`${consequence} This cannot be undone.`}
          confirmLabel="Discard"
          cancelLabel="Keep draft"
          isDestructive
          onConfirm={confirmDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
