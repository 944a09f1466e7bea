import {formatCount, removePhotos} from '@dewmark/domain';
import {useMutation} from '@tanstack/react-query';
import {Banner} from '../../../../shared/components/ui';
import {useSession, useShowError} from '../../../../shared/hooks';
import {findPhotos} from '../../draft/surveyItems';
import {useDeleteWithUndo} from '../../hooks/useDeleteWithUndo';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';

/** Says why sync returned the survey to draft, or made this correction from it. */
export function RecoveryNotice() {
  const {surveys} = useSession();
  const showError = useShowError();
  const {reloadDraft} = useDraftEditor();
  const deleteWithUndo = useDeleteWithUndo();
  const {record, notice} = useDraft(draft => draft);
  const {mutate: dismissNotice} = useMutation({
    mutationFn: () => surveys.dismissNotice(record.id),
    onSuccess: reloadDraft,
    onError: showError,
  });
  if (!notice) {
    return null;
  }
  const failedPhotoCount = findPhotos(record, notice.photoIds).length;
  const failedPhotosName = formatCount(failedPhotoCount, 'photo');
  const deleteAction = {
    label: `Delete ${failedPhotosName}`,
    onPress: () => deleteWithUndo(failedPhotosName, draft => removePhotos(draft, notice.photoIds)),
  };
  return (
    <Banner
      tone="warning"
      title="This survey needs your review"
      message={[notice.message, ...notice.details.map(detail => `• ${detail}`)].join('\n')}
      action={failedPhotoCount > 0 ? deleteAction : {label: 'Dismiss', onPress: dismissNotice}}
    />
  );
}
