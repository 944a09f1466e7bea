import {
  assessHazardBand,
  formatHazardScore,
  getHazardBandStatus,
  HAZARD_LABELS,
  type Assessment,
  type HazardType,
} from '@dewmark/domain';
import {LimitedTextScale} from '../../../../shared/components/ui';
import {findStoredItem} from '../../draft/surveyItems';
import {useDraft, useItem} from '../../hooks/useDraft';
import {PreviousVisit} from '../fields/PreviousVisit';
import {AssessmentBanner} from '../layout/AssessmentBanner';
import {ResultSummary} from '../layout/ResultSummary';
import {BandStrip} from './BandStrip';

const UNSCORED_ASSESSMENT: Assessment = {
  label: 'No score yet',
  tone: 'neutral',
  detail: 'Choose a likelihood of harm to see the band.',
};

export function HazardSummary({hazard}: {hazard: HazardType}) {
  const {score = null, band = null} = useItem('hazardScore', hazard) ?? {};
  const value = score === null ? null : formatHazardScore(score);
  return (
    <ResultSummary
      title="Hazard rating"
      status={band && getHazardBandStatus(band)}
      metrics={[{label: `${HAZARD_LABELS[hazard]} score`, value}]}
    />
  );
}

export function HazardDetails({hazard}: {hazard: HazardType}) {
  const band = useDraft(({record}) => findStoredItem(record, 'hazardScore', hazard)?.band ?? null);
  const previous = useDraft(
    ({previousRecord}) => previousRecord && findStoredItem(previousRecord, 'hazardScore', hazard),
  );
  return (
    <>
      <LimitedTextScale>
        <BandStrip currentBand={band} />
      </LimitedTextScale>
      <AssessmentBanner assessment={band ? assessHazardBand(band) : UNSCORED_ASSESSMENT} />
      {previous?.band && previous.score !== null ? (
        <PreviousVisit
          status={getHazardBandStatus(previous.band)}
          note={`Scored ${formatHazardScore(previous.score)}`}
          photoIds={[]}
        />
      ) : null}
    </>
  );
}
