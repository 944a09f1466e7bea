import type {ComponentType} from 'react';
import {Card} from '../../../../../shared/components/ui';
import {useSession} from '../../../../../shared/hooks';
import {insertItem, removeItem} from '../../../draft/surveyEdits';
import {listItems, type Item} from '../../../draft/surveyItems';
import {useDraft, useDraftEditor} from '../../../hooks/useDraft';
import {ActionChips} from '../../fields/ActionChips';
import {DeleteButton} from '../../fields/DeleteButton';
import {FormSection} from '../../layout/FormSection';

type MeasurementKind = 'radonMeasurement' | 'airQualityMeasurement' | 'asbestosMaterial';

interface MeasurementsCardProps<Kind extends MeasurementKind> {
  kind: Kind;
  title: string;
  /** Each item is headed by this and its number. */
  itemNoun: string;
  templates: readonly {label: string; createItem(fields: {id: string}): Item<Kind>}[];
  Fields: ComponentType<{item: Item<Kind>}>;
}

export function MeasurementsCard<Kind extends MeasurementKind>({
  kind,
  title,
  itemNoun,
  templates,
  Fields,
}: MeasurementsCardProps<Kind>) {
  const {createId} = useSession();
  const {editDraft} = useDraftEditor();
  const items = useDraft(({record}) => listItems(record, kind));
  return (
    <Card title={title} subtitle="Optional evidence for the score">
      {items.map((item, index) => {
        const itemName = `${itemNoun} ${index + 1}`;
        return (
          <FormSection
            key={item.id}
            title={itemName}
            actions={<DeleteButton itemName={itemName} edit={removeItem(kind, item.id)} />}>
            <Fields item={item} />
          </FormSection>
        );
      })}
      <ActionChips
        label={`Add a ${itemNoun.toLowerCase()}`}
        actions={templates.map(({label, createItem}) => ({
          label,
          icon: 'add',
          onPress: () => editDraft(insertItem(kind, createItem({id: createId()}))),
        }))}
      />
    </Card>
  );
}
