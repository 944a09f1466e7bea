import {httpClient, type Schemas} from '@/api';
import {DownloadButton} from '@/features/cases';
import {useCaseContext} from './useCaseContext';

const FORMATS = [
  {label: 'Report PDF', path: '/surveys/{id}/report', extension: 'pdf'},
  {label: 'HACT', path: '/surveys/{id}/hact', extension: 'json'},
  {label: 'EDI', path: '/surveys/{id}/edi', extension: 'edi'},
] as const;

export function SurveyDownloads({entry}: {entry: Schemas['ChainEntry']}) {
  const {uprn} = useCaseContext().input.caseRecord;
  const params = {path: {id: entry.surveyId}};
  return FORMATS.map(({label, path, extension}) => (
    <DownloadButton
      key={label}
      label={label}
      fileName={`survey-${uprn}-${entry.chainIndex}-v${entry.version}.${extension}`}
      requestFile={() => httpClient.GET(path, {params, parseAs: 'blob'})}
    />
  ));
}
