import {formatNumber, MILESTONE_LABELS, type MilestoneKind} from '@dewmark/domain';
import type {Schemas} from '@/api';
import {Caption, Card, ProgressBar, Row, Stack} from '@/ui';

type KindResult = Schemas['Overview']['kindResults'][number];

/** The other kinds are listed once they have a result. */
const MAIN_KINDS: MilestoneKind[] = ['emergency', 'investigation', 'summary', 'safetyWork'];

function OnTimeRate({kind, metCount, missedCount}: KindResult) {
  const label = MILESTONE_LABELS[kind];
  const totalCount = metCount + missedCount;
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        {label}
        {totalCount > 0 ? (
          <Row>
            <Caption>
              {formatNumber(metCount)} of {formatNumber(totalCount)}
            </Caption>
            {/* Rounded down, so that one missed deadline never shows as 100%. */}
            <strong>{Math.floor((100 * metCount) / totalCount)}%</strong>
          </Row>
        ) : (
          <Caption>None yet</Caption>
        )}
      </Row>
      <ProgressBar label={`${label} on time`} value={metCount} max={Math.max(totalCount, 1)} />
    </Stack>
  );
}

export function OnTimeRates({results}: {results: KindResult[]}) {
  return (
    <Card title="On time, last 90 days">
      <Stack gap="md">
        {results
          .filter(
            result => MAIN_KINDS.includes(result.kind) || result.metCount + result.missedCount > 0,
          )
          .map(result => (
            <OnTimeRate key={result.kind} {...result} />
          ))}
      </Stack>
    </Card>
  );
}
