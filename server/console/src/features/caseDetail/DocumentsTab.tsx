import {
  formatDateTime,
  getKeys,
  isWorkOutstanding,
  LETTER_TYPE_LABELS,
  type LetterType,
  listApplicableLetterTypes,
  listWorkItems,
  type NoticeType,
} from '@dewmark/domain';
import {useState} from 'react';
import {
  IoArchiveOutline,
  IoConstructOutline,
  IoLockClosedOutline,
  IoMailOutline,
} from 'react-icons/io5';
import {httpClient} from '@/api';
import {LetterDialog, SummaryDownloads} from '@/features/caseEvents';
import {DownloadButton, SidebarLayout} from '@/features/cases';
import {Button, Caption, Card} from '@/ui';
import {ListRow} from './ListRow';
import {listSealedSurveys} from './sealedSurveys';
import {SurveyDownloads} from './SurveyDownloads';
import {useCaseContext} from './useCaseContext';

const LETTER_CAPTIONS: Record<LetterType, {available: string; unavailable: string}> = {
  summary: {
    available: 'What was found and what happens next',
    unavailable: 'Available once the investigation is recorded',
  },
  safetyAdvice: {
    available: 'How to stay safe until the work is done',
    unavailable: 'Available while emergency or safety work is due',
  },
  workCompleted: {
    available: 'The work that is finished, and any that remains',
    unavailable: 'Available once some work is finished',
  },
  noFurtherAction: {
    available: 'Why nothing more needs to be done',
    unavailable: 'Available when nothing is outstanding',
  },
};

function LettersCard() {
  const {input} = useCaseContext();
  const [noticeType, setNoticeType] = useState<NoticeType | null>(null);
  const availableTypes = listApplicableLetterTypes(input);

  function renderLetter(type: LetterType) {
    const rowProps = {icon: IoMailOutline, title: LETTER_TYPE_LABELS[type]};
    if (!availableTypes.includes(type)) {
      return (
        <ListRow
          key={type}
          {...rowProps}
          tone="neutral"
          caption={LETTER_CAPTIONS[type].unavailable}
        />
      );
    }
    return (
      <ListRow key={type} {...rowProps} caption={LETTER_CAPTIONS[type].available}>
        {type === 'summary' ? (
          <SummaryDownloads input={input} />
        ) : (
          <Button size="small" onClick={() => setNoticeType(type)}>
            Prepare
          </Button>
        )}
      </ListRow>
    );
  }

  return (
    <Card title="Letters to the tenant">
      {getKeys(LETTER_TYPE_LABELS).map(renderLetter)}
      {noticeType && (
        <LetterDialog type={noticeType} input={input} onClose={() => setNoticeType(null)} />
      )}
    </Card>
  );
}

function CaseExportsCard() {
  const {input} = useCaseContext();
  const {id, uprn} = input.caseRecord;
  const options = {params: {path: {id}}, parseAs: 'blob'} as const;
  return (
    <Card title="Whole case">
      <ListRow
        icon={IoArchiveOutline}
        title="Evidence bundle"
        caption="Reports, original photos, timeline and seals. It can be verified without Dewmark.">
        <DownloadButton
          label="Download ZIP"
          fileName={`evidence-${uprn}.zip`}
          requestFile={() => httpClient.GET('/cases/{id}/evidence-bundle', options)}
        />
      </ListRow>
      {listWorkItems(input).some(isWorkOutstanding) && (
        <ListRow
          icon={IoConstructOutline}
          title="Repair orders"
          caption="Outstanding work as HACT RaiseRepair messages, for your housing system.">
          <DownloadButton
            label="Download JSON"
            fileName={`repairs-${uprn}.json`}
            requestFile={() => httpClient.GET('/cases/{id}/hact', options)}
          />
        </ListRow>
      )}
    </Card>
  );
}

export function DocumentsTab() {
  const sealedSurveys = listSealedSurveys(useCaseContext().input.caseRecord);
  return (
    <SidebarLayout sidebar={<CaseExportsCard />}>
      <LettersCard />
      <Card title="Sealed surveys">
        {sealedSurveys.length === 0 && <Caption>No survey has been sealed yet.</Caption>}
        {sealedSurveys.map(({entry}) => (
          <ListRow
            key={entry.surveyId}
            icon={IoLockClosedOutline}
            title={`Version ${entry.version}`}
            caption={`Sealed ${formatDateTime(entry.sealedAt)}`}>
            <SurveyDownloads entry={entry} />
          </ListRow>
        ))}
      </Card>
    </SidebarLayout>
  );
}
