import {
  formatDate,
  INSTRUMENT_LABELS,
  joinLabelParts,
  LIMITS,
  type Instrument,
  type InstrumentId,
} from '@dewmark/domain';
import {memo, useState} from 'react';
import {DateField, TextField} from '../../../../shared/components/form';
import {Card, Icon, IconCircle, ListRow} from '../../../../shared/components/ui';
import {useItem, useUpdateItem} from '../../hooks/useDraft';
import {useRememberedInstrument} from '../../hooks/useRememberedInstrument';

function describeInstrument({name, calibrationDate}: Instrument): string {
  const calibration = calibrationDate && `Calibrated ${formatDate(calibrationDate)}`;
  return joinLabelParts(name, calibration) || 'Add its name and calibration date';
}

function InstrumentFields({instrument}: {instrument: Instrument}) {
  const updateInstrument = useUpdateItem('instrument', instrument.id);
  const {rememberInstrument} = useRememberedInstrument(instrument.id);

  function changeInstrument(fields: Partial<Instrument>) {
    updateInstrument(fields);
    rememberInstrument({...instrument, ...fields});
  }

  return (
    <>
      <TextField
        label="Make and model"
        value={instrument.name}
        maxLength={LIMITS.nameLength}
        autoCorrect={false}
        onChangeText={name => changeInstrument({name})}
      />
      <DateField
        label="Last calibrated"
        hint="Both are remembered for your next survey."
        value={instrument.calibrationDate}
        onChange={calibrationDate => changeInstrument({calibrationDate})}
        onClear={() => changeInstrument({calibrationDate: null})}
      />
    </>
  );
}

export const InstrumentCard = memo(({instrumentId}: {instrumentId: InstrumentId}) => {
  const instrument = useItem('instrument', instrumentId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!instrument) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title={INSTRUMENT_LABELS[instrumentId]}
        subtitle={isExpanded ? undefined : describeInstrument(instrument)}
        leading={<IconCircle icon="speedometer-outline" />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <InstrumentFields instrument={instrument} />}
    </Card>
  );
});
