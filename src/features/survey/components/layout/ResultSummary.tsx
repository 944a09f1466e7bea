import type {ResultStatus, StatusTone} from '@dewmark/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Caption, type IconName} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import type {TextVariant} from '../../../../theme';

const STATUS_ICONS: Record<StatusTone, IconName | undefined> = {
  neutral: undefined,
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface Metric {
  label: string;
  /** Null while the inputs do not determine it. */
  value: string | null;
  unit?: string;
}

export function MetricRow({metrics, variant}: {metrics: readonly Metric[]; variant: TextVariant}) {
  return (
    <Row wrap align="flex-start" style={styles.metrics}>
      {metrics.map(({label, value, unit = ''}, index) => (
        <Stack
          key={index}
          accessible
          role="group"
          aria-label={`${label}: ${value === null ? 'no value yet' : `${value} ${unit}`.trim()}`}
          gap="none"
          style={styles.metric}>
          <Caption>{label}</Caption>
          <AppText variant={variant} color={value === null ? 'secondaryText' : 'text'}>
            {value ?? '–'}
            {unit ? (
              <AppText color="secondaryText" style={styles.unit}>
                {' '}
                {unit}
              </AppText>
            ) : null}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

interface ResultSummaryProps {
  title: string;
  status?: ResultStatus | null;
  metrics: readonly Metric[];
  /** A small drawing for the pinned line, from which the full one is out of view. */
  preview?: ReactNode;
}

/** A live result's figures: large in the result column, and on one line when pinned. */
export function ResultSummary({title, status, metrics, preview}: ResultSummaryProps) {
  const isWide = useLayoutSize() === 'wide';
  const badge = status && (
    <Badge label={status.label} tone={status.tone} icon={STATUS_ICONS[status.tone]} />
  );
  if (!isWide) {
    return (
      <Row gap="md" style={styles.pinnedRow}>
        <MetricRow metrics={metrics} variant="heading" />
        {preview}
        {badge && <Row style={styles.pinnedBadge}>{badge}</Row>}
      </Row>
    );
  }
  return (
    <Stack>
      <Row wrap justify="space-between" style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {badge}
      </Row>
      <MetricRow metrics={metrics} variant={metrics.length === 1 ? 'display' : 'metric'} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Each row is as tall as its tallest badge, so that nothing moves when one appears.
  titleRow: {minHeight: 26},
  pinnedRow: {minHeight: 44},
  pinnedBadge: {maxWidth: '54%'},
  metrics: {flexGrow: 1, flexShrink: 1},
  metric: {flexGrow: 1},
  unit: {letterSpacing: 0},
});
