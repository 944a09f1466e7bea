import {buildCaseInput, HAZARD_LABELS, joinLabelParts, splitAddress} from '@dewmark/domain';
import {useState} from 'react';
import {IoFlash} from 'react-icons/io5';
import {Outlet, useParams} from 'react-router';
import {api, type Schemas} from '@/api';
import {EventDialog, type EventRequest} from '@/features/caseEvents';
import {
  CaseStatusBadge,
  convertToCaseDetail,
  POLLING_OPTIONS,
  RefreshFailureBanner,
  useCurrentTime,
} from '@/features/cases';
import {useSession} from '@/session';
import {Badge, Page, QueryResult, Row, TabLinks} from '@/ui';
import {CaseActions} from './CaseActions';
import type {CaseContext} from './useCaseContext';

const TABS = [
  {to: '.', label: 'Summary'},
  {to: 'surveys', label: 'Surveys'},
  {to: 'documents', label: 'Documents'},
  {to: 'audit', label: 'Audit'},
];

function CaseView({caseCopy}: {caseCopy: Schemas['Case']}) {
  const {organisation} = useSession();
  const [eventRequest, setEventRequest] = useState<EventRequest | null>(null);
  const input = buildCaseInput(convertToCaseDetail(caseCopy), organisation, useCurrentTime());
  const context: CaseContext = {input, openEventForm: setEventRequest};
  const {firstLine, locality} = splitAddress(caseCopy.address);

  return (
    <Page
      title={firstLine}
      subtitle={joinLabelParts(locality, `UPRN ${caseCopy.uprn}`, caseCopy.externalRef)}
      backLink={{to: '/cases', label: 'Cases'}}
      actions={<CaseActions {...context} />}>
      <Row>
        {caseCopy.emergency && (
          <Badge tone="danger" icon={IoFlash}>
            Emergency
          </Badge>
        )}
        <CaseStatusBadge status={caseCopy.status} />
        {caseCopy.hazardTypes.map(type => (
          <Badge key={type}>{HAZARD_LABELS[type]}</Badge>
        ))}
      </Row>
      <TabLinks label="Case" links={TABS} />
      <Outlet context={context} />
      {eventRequest && (
        <EventDialog {...eventRequest} input={input} onClose={() => setEventRequest(null)} />
      )}
    </Page>
  );
}

export function CasePage() {
  const {caseId = ''} = useParams();
  const query = api.useQuery('get', '/cases/{id}', {params: {path: {id: caseId}}}, POLLING_OPTIONS);
  return (
    <>
      <RefreshFailureBanner query={query} />
      <QueryResult query={query}>
        {caseCopy => <CaseView key={caseId} caseCopy={caseCopy} />}
      </QueryResult>
    </>
  );
}
