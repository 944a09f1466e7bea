import {formatNumber} from '@dewmark/domain';
import {useState} from 'react';
import {api} from '@/api';
import {Caption, Card, ProgressBar, Row, Spinner, Stack} from '@/ui';
import {formatRecordCount} from './importKinds';
import {StepIndicator} from './StepIndicator';
import type {Upload} from './upload';

const POLL_INTERVAL_MS = 400;

/** Keeps the last figures, because the server resets them just before it responds. */
function useImportProgress() {
  const {data} = api.useQuery(
    'get',
    '/imports/progress',
    {},
    {refetchInterval: POLL_INTERVAL_MS, gcTime: 0},
  );
  const [progress, setProgress] = useState<typeof data>();
  if (data && data.totalCount > 0 && data !== progress) {
    setProgress(data);
  }
  return progress;
}

export function ProgressStep({upload: {kind, file}}: {upload: Upload}) {
  const progress = useImportProgress();
  return (
    <>
      <StepIndicator currentStep="Import" />
      <Card title={`Importing ${file.name}`} description="Keep this page open to see the result.">
        <Stack gap="md">
          <ProgressBar
            label="Import progress"
            value={progress?.savedCount ?? 0}
            max={progress?.totalCount ?? 1}
          />
          <Row>
            <Spinner />
            <Caption>
              {progress
                ? `Saved ${formatNumber(progress.savedCount)} of ${formatRecordCount(kind, progress.totalCount)}`
                : 'Sending and checking the file'}
            </Caption>
          </Row>
        </Stack>
      </Card>
    </>
  );
}
