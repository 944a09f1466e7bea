import {convertToLondonDate} from '@dewmark/domain';
import {IoDocumentTextOutline, IoDownloadOutline, IoGridOutline} from 'react-icons/io5';
import {httpClient} from '@/api';
import {Button, Caption, Menu, useDownload} from '@/ui';
import type {CaseFilter} from './useCaseFilter';

/** Exports the cases that match `filter`, or every open case without one. */
export function ExportMenu({filter}: {filter?: CaseFilter}) {
  const {downloadFile, isDownloading} = useDownload();

  function exportCases(format: 'csv' | 'xlsx') {
    downloadFile(
      `cases-${convertToLondonDate(new Date().toISOString())}.${format}`,
      httpClient.GET('/overview/cases/export', {
        params: {query: {...filter, format}},
        parseAs: 'blob',
      }),
    );
  }

  return (
    <Menu
      trigger={
        <Button icon={IoDownloadOutline} isLoading={isDownloading}>
          Export
        </Button>
      }
      header={
        <Caption>
          {filter ? 'Every case that matches the filters.' : 'Every open case.'} For Excel, choose
          the workbook, which keeps long UPRNs intact.
        </Caption>
      }
      items={[
        {label: 'Excel workbook', icon: IoGridOutline, onSelect: () => exportCases('xlsx')},
        {label: 'CSV file', icon: IoDocumentTextOutline, onSelect: () => exportCases('csv')},
      ]}
    />
  );
}
