import {formatDate} from '@dewmark/domain';
import {Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis} from 'recharts';
import type {Schemas} from '@/api';
import {Badge, Caption, Card} from '@/ui';
import styles from './Overview.module.css';

const AXIS_PROPS = {axisLine: false, tickLine: false, tick: {fill: 'var(--color-secondary-text)'}};
/** The stroke separates the two bars of a week, so that they differ by more than colour. */
const BAR_PROPS = {
  stackId: 'week',
  radius: 4,
  stroke: 'var(--color-surface)',
  strokeWidth: 2,
  isAnimationActive: false,
};
const TOOLTIP_STYLE = {
  borderColor: 'var(--color-control-border)',
  borderRadius: 'var(--radius-control)',
  backgroundColor: 'var(--color-surface)',
};

/** Returns, for example, "4 Jan". */
function formatWeekLabel(startDate: string): string {
  return formatDate(startDate).replace(/ \d{4}$/, '');
}

export function WeeklyChart({weeks}: {weeks: Schemas['Overview']['weeklyResults']}) {
  const hasResults = weeks.some(week => week.metCount + week.missedCount > 0);
  const chartData = weeks.map(week => ({...week, label: formatWeekLabel(week.startDate)}));
  return (
    <Card
      title="Milestones by week"
      actions={
        <>
          <Badge tone="brand">Met</Badge>
          <Badge tone="danger">Missed</Badge>
        </>
      }>
      {hasResults ? (
        <div className={styles.chart}>
          <BarChart
            responsive
            width="100%"
            height="100%"
            style={{position: 'absolute'}}
            data={chartData}
            margin={{top: 8}}
            barCategoryGap="13%"
            aria-label="Milestones met and missed in each of the last 12 weeks">
            <CartesianGrid vertical={false} stroke="var(--color-border)" />
            <XAxis dataKey="label" height={24} interval="equidistantPreserveEnd" {...AXIS_PROPS} />
            <YAxis width="auto" allowDecimals={false} tickCount={4} {...AXIS_PROPS} />
            <Tooltip
              separator=": "
              cursor={{fill: 'var(--color-neutral-fill)'}}
              contentStyle={TOOLTIP_STYLE}
              itemStyle={{color: 'var(--color-text)'}}
              isAnimationActive={false}
            />
            <Bar name="Met" dataKey="metCount" fill="var(--color-met)" {...BAR_PROPS} />
            <Bar name="Missed" dataKey="missedCount" fill="var(--color-missed)" {...BAR_PROPS} />
          </BarChart>
        </div>
      ) : (
        <div className={styles.emptyChart}>
          <Caption>Each milestone appears here once it is met or missed.</Caption>
        </div>
      )}
    </Card>
  );
}
