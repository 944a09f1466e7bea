import {HAZARD_LABELS, type HazardType} from '@dewmark/domain';
import {NoteField} from '../../../../shared/components/form';
import {Card, Divider, LimitedTextScale} from '../../../../shared/components/ui';
import {useDraft, useItem, useUpdateItem} from '../../hooks/useDraft';
import {DeleteButton} from '../fields/DeleteButton';
import {CopyScoreButton} from './CopyScoreButton';
import {LikelihoodField} from './LikelihoodField';
import {OutcomeSpreadField} from './OutcomeSpreadField';
import {removeHazard} from './removeHazard';

export function HazardForm({hazard}: {hazard: HazardType}) {
  const score = useItem('hazardScore', hazard);
  const updateScore = useUpdateItem('hazardScore', hazard);
  const isOnCase = useDraft(({caseHazardTypes}) => caseHazardTypes.includes(hazard));
  if (!score) {
    return null;
  }
  return (
    <Card
      title="Likelihood of harm"
      subtitle="Over the next 12 months, 1 in…"
      accessory={
        !isOnCase && <DeleteButton itemName={HAZARD_LABELS[hazard]} edit={removeHazard(hazard)} />
      }>
      <LimitedTextScale>
        <LikelihoodField
          value={score.likelihoodClass}
          onChange={likelihoodClass => updateScore({likelihoodClass})}
        />
      </LimitedTextScale>
      <CopyScoreButton score={score} />
      <Divider />
      <OutcomeSpreadField score={score} />
      <Divider />
      <NoteField
        label="Justification"
        placeholder="What makes this home better or worse than average?"
        value={score.justification}
        onChangeText={justification => updateScore({justification})}
      />
    </Card>
  );
}
