import {formatQuantity, joinLabelParts, searchMaterials, type Material} from '@dewmark/domain';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {SearchField} from '../../../../shared/components/form';
import {Sheet} from '../../../../shared/components/layout';
import {Button, DividedList, EmptyState, ListRow} from '../../../../shared/components/ui';
import {LayerSwatch} from './LayerFill';

interface MaterialSheetProps {
  /** Receives no material when the user chooses to enter their own values. */
  onSelect(material?: Material): void;
  onClose(): void;
}

export function MaterialSheet({onSelect, onClose}: MaterialSheetProps) {
  const [searchText, setSearchText] = useState('');
  // The sheet keeps its full height, so that the search field does not move as results narrow.
  const minHeight = useWindowDimensions().height;
  const materials = searchMaterials(searchText);

  function selectMaterial(material?: Material) {
    onClose();
    onSelect(material);
  }

  return (
    <Sheet title="Add a material" onClose={onClose}>
      <SearchField label="Search materials" value={searchText} onChangeText={setSearchText} />
      <View style={{minHeight}}>
        <DividedList>
          {materials.map(material => (
            <ListRow
              key={material.name}
              title={material.name}
              subtitle={joinLabelParts(material.category, formatQuantity(material.lambda, 'W/mK'))}
              leading={<LayerSwatch layer={{material: material.name, resistance: null}} />}
              onPress={() => selectMaterial(material)}
            />
          ))}
          {materials.length === 0 && (
            <EmptyState
              icon="search-outline"
              title="No material matches"
              message="Try another word, or enter its conductivity yourself.">
              <Button label="Add a custom layer" variant="secondary" onPress={selectMaterial} />
            </EmptyState>
          )}
        </DividedList>
      </View>
    </Sheet>
  );
}
