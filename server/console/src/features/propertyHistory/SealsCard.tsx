import {
  formatDateTime,
  formatShortHash,
  OUTCOME_LABELS,
  OUTCOME_TONES,
  parseSealedDocument,
  type SealedDocument,
} from '@dewmark/domain';
import {IoLockClosedOutline} from 'react-icons/io5';
import {Link} from 'react-router';
import {api, type Schemas} from '@/api';
import {Badge, Caption, Card, type Column, EmptyState, QueryResult, Table} from '@/ui';

/** `document` is null when the sealed record is damaged. */
type Seal = Schemas['ChainEntry'] & {document: SealedDocument | null};

function parseSeal(entry: Schemas['ChainEntry']): Seal {
  return {
    ...entry,
    document: entry.canonicalJson ? parseSealedDocument(entry.canonicalJson) : null,
  };
}

function renderVersion({caseId, surveyId, version, sealedAt}: Seal) {
  return (
    <>
      <Link to={`/cases/${caseId}/surveys?survey=${surveyId}`}>Version {version}</Link>
      <Caption>Sealed {formatDateTime(sealedAt)}</Caption>
    </>
  );
}

function renderOutcome({document}: Seal) {
  if (!document) {
    return <Badge tone="danger">Cannot be read</Badge>;
  }
  const {outcome} = document.survey.conclusion;
  return outcome ? (
    <Badge tone={OUTCOME_TONES[outcome]}>{OUTCOME_LABELS[outcome]}</Badge>
  ) : (
    <Caption>Not stated</Caption>
  );
}

const COLUMNS: Column<Seal>[] = [
  {header: 'Survey', renderCell: renderVersion},
  {header: 'Surveyor', renderCell: ({document}) => document?.author.displayName},
  {header: 'Outcome', renderCell: renderOutcome},
  {header: 'Seal hash', renderCell: ({sealHash}) => <code>{formatShortHash(sealHash)}</code>},
];

export function SealsCard({uprn}: {uprn: string}) {
  const query = api.useQuery('get', '/properties/{uprn}/chain', {params: {path: {uprn}}});
  return (
    <Card title="Sealed surveys" isFlush>
      <QueryResult query={query}>
        {({entries}) =>
          entries.length > 0 ? (
            <Table
              label="Sealed surveys"
              columns={COLUMNS}
              rows={entries.map(parseSeal).reverse()}
              getRowId={seal => seal.surveyId}
            />
          ) : (
            <EmptyState
              icon={IoLockClosedOutline}
              title="No sealed survey yet"
              message="Every survey of this home is listed here once it is sealed."
            />
          )
        }
      </QueryResult>
    </Card>
  );
}
