import {CONCLUSION_ITEM_ID, getKeys, HAZARD_LABELS} from '@dewmark/domain';
import {LimitedTextScale} from '../../../../shared/components/ui';
import {useSelection} from '../../hooks/useSelection';
import {StepLayout, type StepDetail} from '../layout/StepLayout';
import {StepList} from '../layout/StepList';
import {ConclusionForm} from './conclusion/ConclusionForm';
import {FindingsSummary} from './conclusion/FindingsSummary';
import {WorksForm} from './conclusion/WorksForm';
import {DecisionSupportBanner} from './DecisionSupportBanner';
import {HazardForm} from './HazardForm';
import {HazardPicker} from './HazardPicker';
import {HazardDetails, HazardSummary} from './HazardResult';
import {selectHazardRows} from './hazardRows';
import {HazardMeasurements} from './measurements/HazardMeasurements';

const CONCLUSION_DETAIL: StepDetail = {
  key: CONCLUSION_ITEM_ID,
  form: (
    <>
      <ConclusionForm />
      <WorksForm />
    </>
  ),
  resultDetails: <FindingsSummary />,
};

function getHazardDetail(itemId: string): StepDetail {
  const hazard = getKeys(HAZARD_LABELS).find(candidate => candidate === itemId);
  if (!hazard) {
    return CONCLUSION_DETAIL;
  }
  return {
    key: hazard,
    form: (
      <>
        <HazardMeasurements hazard={hazard} />
        <HazardForm hazard={hazard} />
      </>
    ),
    resultSummary: <HazardSummary hazard={hazard} />,
    resultDetails: <HazardDetails hazard={hazard} />,
  };
}

export function HazardsStep() {
  const selection = useSelection('hazards');
  return (
    <>
      <LimitedTextScale>
        <DecisionSupportBanner />
      </LimitedTextScale>
      <StepLayout
        list={
          <StepList
            step="hazards"
            selectRows={selectHazardRows}
            addLabel="Add hazard"
            Picker={HazardPicker}
          />
        }
        detail={selection && getHazardDetail(selection.itemId)}
      />
    </>
  );
}
