import {formatCount, formatNumber} from '@dewmark/domain';
import {IoAddCircle, IoAlertCircle, IoCheckmarkCircle, IoSyncCircle} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {Banner, Caption, Card, type Column, Grid, IconTile, Row, Table} from '@/ui';
import styles from './DryRunSummary.module.css';
import {RejectedRowsCard} from './RejectedRowsCard';
import type {Upload} from './upload';

type DryRun = Schemas['ImportDryRun'];

const COUNT_TILES = [
  {key: 'newCount', label: 'New', icon: IoAddCircle, tone: 'success'},
  {key: 'updatedCount', label: 'To update', icon: IoSyncCircle, tone: 'info'},
  {key: 'unchangedCount', label: 'Unchanged', icon: IoCheckmarkCircle, tone: 'neutral'},
  {key: 'rejectedCount', label: 'Rejected', icon: IoAlertCircle, tone: 'danger'},
] as const;

function SampleCard({dryRun: {sampleHeaders, sampleRows}}: {dryRun: DryRun}) {
  const columns = sampleHeaders.map((header, index): Column<DryRun['sampleRows'][number]> => ({
    header,
    renderCell: row => (
      <span className={index === 0 ? styles.sampleName : styles.sampleValue}>
        {row.values[index]}
      </span>
    ),
  }));
  return (
    <Card title="First rows" description="As Dewmark reads them." isFlush>
      <Table
        label="First rows"
        columns={columns}
        rows={sampleRows}
        getRowId={row => String(row.rowNumber)}
      />
    </Card>
  );
}

export function DryRunSummary({upload, dryRun}: {upload: Upload; dryRun: DryRun}) {
  const {repeatedCount, rejectedCount, rejectedRows, sampleRows} = dryRun;
  return (
    <>
      <Grid minColumnWidthPx={160}>
        {COUNT_TILES.map(({key, label, icon, tone}) => (
          <Card key={key}>
            <Row gap="md">
              <IconTile icon={icon} tone={dryRun[key] > 0 ? tone : 'neutral'} />
              <p>
                <span className={styles.count}>{formatNumber(dryRun[key])}</span>{' '}
                <Caption>{label}</Caption>
              </p>
            </Row>
          </Card>
        ))}
      </Grid>
      {repeatedCount > 0 && (
        <Banner tone="info">
          {formatCount(repeatedCount, 'row repeats', 'rows repeat')} an earlier UPRN. The later row
          is used.
        </Banner>
      )}
      {rejectedCount > 0 && (
        <RejectedRowsCard upload={upload} rows={rejectedRows} totalCount={rejectedCount} />
      )}
      {sampleRows.length > 0 && <SampleCard dryRun={dryRun} />}
    </>
  );
}
