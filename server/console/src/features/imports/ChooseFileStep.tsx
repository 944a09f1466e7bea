import {IoDownloadOutline} from 'react-icons/io5';
import {httpClient} from '@/api';
import {Badge, Button, Caption, Card, Grid, Row, Stack, useDownload} from '@/ui';
import {FileDropZone} from './FileDropZone';
import type {ImportKind} from './importKinds';
import {StepIndicator} from './StepIndicator';

interface ChooseFileStepProps {
  kind: ImportKind;
  onChoose: (file: File) => void;
}

export function ChooseFileStep({kind: {collection, columnGuide}, onChoose}: ChooseFileStepProps) {
  const {downloadFile, isDownloading} = useDownload();

  function downloadTemplate() {
    downloadFile(
      `dewmark-${collection}-template.xlsx`,
      httpClient.GET(`/${collection}/imports/template`, {parseAs: 'blob'}),
    );
  }

  return (
    <>
      <StepIndicator currentStep="Choose a file" />
      <Grid minColumnWidthPx={420}>
        <FileDropZone onChoose={onChoose} />
        <Card
          title="What the file needs"
          description="Your own headings and column order are fine."
          actions={
            <Button
              size="small"
              icon={IoDownloadOutline}
              isLoading={isDownloading}
              onClick={downloadTemplate}>
              Download template
            </Button>
          }>
          <Stack>
            {columnGuide.map(({name, isRequired, description}) => (
              <Stack key={name} gap="xs">
                <Row>
                  <h3>{name}</h3>
                  {isRequired && <Badge tone="brand">Required</Badge>}
                </Row>
                <Caption>{description}</Caption>
              </Stack>
            ))}
          </Stack>
        </Card>
      </Grid>
    </>
  );
}
