import {INDEPENDENCE_STATEMENT} from '@dewmark/domain';
import type {FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Stack} from '../../../../shared/components/layout';
import {Caption} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';
import {PhotoViewer} from '../../../capture';
import {buildReportRows, getPhotoSubjects, type ReportRow} from '../../reportRows';
import {ListWithSidebar} from '../ListWithSidebar';
import type {SurveyProps} from '../SurveyLoader';
import {FindingsCard} from './FindingsCard';
import {ReportContents} from './ReportContents';
import {SealCard} from './SealCard';
import {SectionHeading, SectionItem} from './SectionRows';
import {StatusCard} from './StatusCard';

const MAX_SCROLL_ATTEMPT_COUNT = 5;

export function ReportBody({survey, caseDetail}: SurveyProps) {
  const {record} = survey;
  const listRef = useRef<FlashListRef<ReportRow>>(null);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const rows = useMemo(() => buildReportRows(record), [record]);

  // Rows above the target have estimated heights, so a long jump moves it as they are measured.
  async function scrollToRow(index: number) {
    const getRowOffset = () => listRef.current?.getLayout(index)?.y;
    for (let attemptCount = 0; attemptCount < MAX_SCROLL_ATTEMPT_COUNT; attemptCount += 1) {
      const previousOffset = getRowOffset();
      await listRef.current?.scrollToIndex({index});
      if (getRowOffset() === previousOffset) {
        return;
      }
    }
  }

  function renderRow(row: ReportRow) {
    switch (row.kind) {
      case 'findings':
        return <FindingsCard title={row.title} record={record} conclusion={row.conclusion} />;
      case 'heading':
        return <SectionHeading title={row.title} note={row.note} />;
      default:
        return <SectionItem caseId={record.caseId} row={row} onOpenPhoto={setOpenPhotoId} />;
    }
  }

  return (
    <>
      <ListWithSidebar
        listRef={listRef}
        rows={rows}
        renderRow={renderRow}
        sidebar={
          <>
            <StatusCard survey={survey} caseDetail={caseDetail} />
            <ReportContents rows={rows} onSelectRow={scrollToRow} />
          </>
        }
        footer={
          <Stack gap="lg" style={styles.footer}>
            <SealCard survey={survey} />
            <Caption>{INDEPENDENCE_STATEMENT}</Caption>
          </Stack>
        }
      />
      <PhotoViewer
        caseId={record.caseId}
        photos={record.photos}
        subjects={getPhotoSubjects(rows)}
        photoId={openPhotoId}
        onPhotoIdChange={setOpenPhotoId}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: SPACING.lg},
});
