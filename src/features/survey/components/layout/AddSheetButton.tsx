import {useState, type ComponentType} from 'react';
import {Sheet} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';

export interface PickerProps {
  /** Called after a choice, when the picker is in a sheet. */
  onPicked?(): void;
}

export interface AddSheetButtonProps {
  addLabel: string;
  Picker: ComponentType<PickerProps>;
}

/** A button that opens a sheet of things to add. */
export function AddSheetButton({addLabel, Picker}: AddSheetButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button label={addLabel} icon="add" variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={addLabel} onClose={closeSheet}>
          <Picker onPicked={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
