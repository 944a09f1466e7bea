import {IoAlertCircleOutline} from 'react-icons/io5';
import {getErrorMessage, hasErrorCode} from '@/api';
import {Banner, Button, Caption, Card, EmptyState, LoadingState, Row} from '@/ui';
import {ColumnsCard} from './ColumnsCard';
import {DryRunSummary} from './DryRunSummary';
import {FileCard} from './FileCard';
import {formatRecordCount} from './importKinds';
import styles from './ReviewStep.module.css';
import {StepIndicator} from './StepIndicator';
import type {ImportOptions, Upload} from './upload';
import {usePreview} from './usePreview';

interface ReviewStepProps {
  upload: Upload;
  importError: Error | null;
  onChangeOptions: (options: ImportOptions) => void;
  onImport: () => void;
  onRestart: () => void;
}

function Preview({upload, onChangeOptions, onImport, onRestart}: ReviewStepProps) {
  const {data: preview, error, isFetching, refetch} = usePreview(upload);

  if (error) {
    return (
      <Card>
        <div role="alert">
          <EmptyState
            icon={IoAlertCircleOutline}
            tone="danger"
            title={`${upload.file.name} could not be read`}
            message={getErrorMessage(error)}
            action={
              <Row justify="center">
                {!hasErrorCode(error, 'import_refused') && (
                  <Button onClick={() => refetch()}>Try again</Button>
                )}
                {Object.keys(upload.options).length > 0 && (
                  <Button onClick={() => onChangeOptions({})}>Undo my changes</Button>
                )}
                <Button variant="primary" onClick={onRestart}>
                  Choose another file
                </Button>
              </Row>
            }
          />
        </div>
      </Card>
    );
  }
  if (!preview) {
    return (
      <Card title={`Reading ${upload.file.name}`} description="Checking every row." isFlush>
        <LoadingState />
      </Card>
    );
  }

  const {dryRun, mappingProblem} = preview;
  const changeCount = dryRun ? dryRun.newCount + dryRun.updatedCount : 0;
  const acceptedCount = changeCount + (dryRun?.unchangedCount ?? 0);
  return (
    <>
      <FileCard
        upload={upload}
        preview={preview}
        onChangeOptions={onChangeOptions}
        onRestart={onRestart}
      />
      <div className={styles.layout}>
        <div className={styles.outcome} aria-busy={isFetching}>
          {dryRun ? (
            <DryRunSummary upload={upload} dryRun={dryRun} />
          ) : (
            <Banner tone="warning" title="Check the columns">
              {mappingProblem}
            </Banner>
          )}
        </div>
        <ColumnsCard preview={preview} options={upload.options} onChangeOptions={onChangeOptions} />
      </div>
      <div className={styles.actionBar}>
        <Caption>{upload.kind.repeatNote}</Caption>
        <Button
          variant="primary"
          disabled={changeCount === 0}
          isLoading={isFetching}
          onClick={onImport}>
          {changeCount > 0
            ? `Import ${formatRecordCount(upload.kind, acceptedCount)}`
            : 'Nothing to import'}
        </Button>
      </div>
    </>
  );
}

export function ReviewStep(props: ReviewStepProps) {
  return (
    <>
      <StepIndicator currentStep="Check" />
      {props.importError && (
        <Banner tone="danger" title="The import did not finish">
          <p>{getErrorMessage(props.importError)}</p>
          <p>Rows that were saved are kept. Importing again adds the rest, with no duplicates.</p>
        </Banner>
      )}
      <Preview {...props} />
    </>
  );
}
