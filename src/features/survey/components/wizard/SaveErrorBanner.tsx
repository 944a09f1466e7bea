import {Banner} from '../../../../shared/components/ui';
import {useDraftEditor, useDraftState} from '../../hooks/useDraft';
import {PinnedNotice} from '../layout/PinnedNotice';

export function SaveErrorBanner() {
  const {saveDraft} = useDraftEditor();
  const message = useDraftState(({saveState}) =>
    saveState.status === 'failed' ? saveState.message : null,
  );
  if (message === null) {
    return null;
  }
  return (
    <PinnedNotice>
      <Banner
        tone="danger"
        title="Keep this survey open"
        message={message}
        action={{label: 'Try again', onPress: saveDraft}}
      />
    </PinnedNotice>
  );
}
