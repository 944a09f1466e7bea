import {copyHazardScore, HAZARD_LABELS, PAIRED_HAZARDS, type HazardScore} from '@dewmark/domain';
import {Button} from '../../../../shared/components/ui';
import {findStoredItem} from '../../draft/surveyItems';
import {useDraft, useUpdateItem} from '../../hooks/useDraft';

/** Offers the score of damp to mould, and the reverse, while the two differ. */
export function CopyScoreButton({score}: {score: HazardScore}) {
  const updateScore = useUpdateItem('hazardScore', score.hazard);
  const source = useDraft(({record}) =>
    findStoredItem(record, 'hazardScore', PAIRED_HAZARDS[score.hazard]),
  );
  if (!source || source.score === null) {
    return null;
  }
  return (
    <Button
      label={`Copy the ${HAZARD_LABELS[source.hazard].toLowerCase()} score`}
      icon="copy-outline"
      variant="secondary"
      isDisabled={source.score === score.score}
      onPress={() => updateScore(target => copyHazardScore(source, target))}
    />
  );
}
