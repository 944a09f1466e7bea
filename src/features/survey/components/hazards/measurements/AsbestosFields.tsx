import {
  ASBESTOS_FACTORS,
  ASBESTOS_IDENTIFICATION_LABELS,
  assessAsbestosMaterial,
  getKeys,
  LIMITS,
  type AsbestosMaterial,
} from '@dewmark/domain';
import {buildOptions, ChoiceField, TextField} from '../../../../../shared/components/form';
import {useDraft, useUpdateItem} from '../../../hooks/useDraft';
import {ItemPhotos} from '../../fields/ItemPhotos';
import {PreviousVisit} from '../../fields/PreviousVisit';
import {ScoreField} from '../../fields/ScoreField';
import {AssessmentBanner} from '../../layout/AssessmentBanner';

export function AsbestosFields({item}: {item: AsbestosMaterial}) {
  const updateItem = useUpdateItem('asbestosMaterial', item.id);
  const previous = useDraft(({previousRecord}) =>
    previousRecord?.asbestosMaterials.find(({location}) => location === item.location),
  );
  return (
    <>
      <TextField
        label="Material and location"
        placeholder="For example, hall ceiling coating"
        value={item.location}
        maxLength={LIMITS.nameLength}
        onChangeText={location => updateItem({location})}
      />
      <ChoiceField
        label="Identification"
        options={buildOptions(ASBESTOS_IDENTIFICATION_LABELS)}
        value={item.identification}
        onChange={identification => updateItem({identification})}
      />
      {getKeys(ASBESTOS_FACTORS).map(factor => (
        <ScoreField
          key={factor}
          {...ASBESTOS_FACTORS[factor]}
          value={item[factor]}
          onChange={score => updateItem({[factor]: score})}
        />
      ))}
      <AssessmentBanner assessment={assessAsbestosMaterial(item)} />
      <ItemPhotos kind="asbestosMaterial" itemId={item.id} />
      {previous && (
        <PreviousVisit status={assessAsbestosMaterial(previous)} photoIds={previous.photoIds} />
      )}
    </>
  );
}
