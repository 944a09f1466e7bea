import {
  assessReading,
  computeCondensationGauge,
  CONDENSATION_METHOD_NOTE,
  formatSurfaceRh,
  formatTemperature,
  formatTemperatureFactor,
  getReadingStatus,
  type Assessment,
} from '@dewmark/domain';
import {Caption, LimitedTextScale} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {useItem} from '../../hooks/useDraft';
import {AssessmentBanner} from '../layout/AssessmentBanner';
import {ResultSummary} from '../layout/ResultSummary';
import {Gauge} from './Gauge';

const TITLE = 'Condensation risk';

const INCOMPLETE_ASSESSMENT: Assessment = {
  label: 'No result yet',
  tone: 'neutral',
  detail: 'Enter all four values to see whether this surface passes.',
};

export function CondensationSummary({readingId}: {readingId: string}) {
  const reading = useItem('reading', readingId);
  const isPinned = useLayoutSize() !== 'wide';
  if (!reading) {
    return null;
  }
  const {dewPointC, surfaceRhPct, fRsi, fRsiMin, pass} = reading;
  const status = getReadingStatus(reading);
  const humidityMetrics = [
    {label: 'Dew point', value: dewPointC === null ? null : formatTemperature(dewPointC)},
    {label: 'Surface RH', value: surfaceRhPct === null ? null : formatSurfaceRh(surfaceRhPct)},
  ];
  const factorMetric = {
    label: fRsiMin === null ? 'fRsi' : `fRsi · min ${formatTemperatureFactor(fRsiMin)}`,
    value: fRsi === null ? null : formatTemperatureFactor(fRsi),
  };

  // The explanation is out of view here, so the reason for having no result replaces fRsi.
  if (isPinned && status && pass === null) {
    return <ResultSummary title={TITLE} status={status} metrics={humidityMetrics} />;
  }
  return (
    <ResultSummary
      title={TITLE}
      status={pass === null ? null : status}
      metrics={[...humidityMetrics, factorMetric]}
    />
  );
}

export function CondensationDetails({readingId}: {readingId: string}) {
  const reading = useItem('reading', readingId);
  if (!reading) {
    return null;
  }
  return (
    <>
      <LimitedTextScale>
        <Gauge gauge={computeCondensationGauge(reading)} />
      </LimitedTextScale>
      <AssessmentBanner assessment={assessReading(reading) ?? INCOMPLETE_ASSESSMENT} />
      <Caption>{CONDENSATION_METHOD_NOTE}</Caption>
    </>
  );
}
