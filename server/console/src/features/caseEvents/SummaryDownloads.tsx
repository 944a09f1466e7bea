import {type CaseInput, DownloadButton} from '@/features/cases';
import {Row} from '@/ui';
import {buildLetterFileName, requestLetter} from './requestLetter';

export function SummaryDownloads({input}: {input: CaseInput}) {
  const fileName = buildLetterFileName(input, 'summary');
  return (
    <Row>
      <DownloadButton
        label="Large print"
        fileName={`large-print-${fileName}`}
        requestFile={() => requestLetter(input, 'summary', {isLargePrint: true})}
      />
      <DownloadButton
        label="PDF"
        fileName={fileName}
        requestFile={() => requestLetter(input, 'summary', {})}
      />
    </Row>
  );
}
