import {IoCheckmarkCircle} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {Button, Card, EmptyState, LinkButton, Row} from '@/ui';
import {formatRecordCount} from './importKinds';
import {RejectedRowsCard} from './RejectedRowsCard';
import {StepIndicator} from './StepIndicator';
import type {Upload} from './upload';

const MAX_LISTED_ROW_COUNT = 50;

interface ResultStepProps {
  upload: Upload;
  result: Schemas['ImportResult'];
  onRestart: () => void;
}

export function ResultStep({
  upload,
  result: {importedCount, rejectedRows},
  onRestart,
}: ResultStepProps) {
  const {kind} = upload;
  return (
    <>
      <StepIndicator currentStep="Done" />
      <Card isFlush>
        <div role="status">
          <EmptyState
            icon={IoCheckmarkCircle}
            tone="success"
            title={`${formatRecordCount(kind, importedCount)} imported`}
            message={kind.successNote}
            action={
              <Row justify="center">
                <Button onClick={onRestart}>Import another file</Button>
                <LinkButton variant="primary" to={`/${kind.collection}`}>
                  View {kind.collection}
                </LinkButton>
              </Row>
            }
          />
        </div>
      </Card>
      {rejectedRows.length > 0 && (
        <RejectedRowsCard
          upload={upload}
          rows={rejectedRows.slice(0, MAX_LISTED_ROW_COUNT)}
          totalCount={rejectedRows.length}
        />
      )}
    </>
  );
}
