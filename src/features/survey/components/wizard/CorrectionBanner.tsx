import {Banner} from '../../../../shared/components/ui';
import {useDraft} from '../../hooks/useDraft';

export function CorrectionBanner() {
  const reason = useDraft(({record}) => record.correctionReason);
  const version = useDraft(draft => draft.version);
  if (reason === null) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="git-branch-outline"
      title={`This correction will be sealed as version ${version}`}
      message={`Reason: ${reason}`}
    />
  );
}
