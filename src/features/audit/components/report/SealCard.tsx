import {
  formatActor,
  formatDateTime,
  parseSealedDocument,
  type ChainEntry,
  type DescribedField,
} from '@dewmark/domain';
import type {SurveyDetail} from '../../../../services/session';
import {Card, DescribedFields} from '../../../../shared/components/ui';
import {useHeldEntries} from '../../hooks/useHeldEntries';

function describeSeal(
  {sealHash, prevSealHash}: ChainEntry,
  canonicalJson: string,
): DescribedField[] {
  const {address, uprn, author, sealedAt, chainIndex} = parseSealedDocument(canonicalJson);
  return [
    {label: 'Address when sealed', value: address, isLongText: true},
    {label: 'UPRN', value: uprn},
    {label: 'Position in the chain', value: String(chainIndex)},
    {label: 'Sealed on', value: formatDateTime(sealedAt)},
    {label: 'Author', value: formatActor(author)},
    {label: 'Seal hash', value: sealHash, isLongText: true},
    {label: 'Previous seal hash', value: prevSealHash ?? 'None', isLongText: true},
  ];
}

/** Shows nothing until the survey is sealed. */
export function SealCard({survey}: {survey: SurveyDetail}) {
  const entry = useHeldEntries(survey.uprn).data?.find(({surveyId}) => surveyId === survey.id);
  if (!entry?.canonicalJson) {
    return null;
  }
  return (
    <Card title="Seal" subtitle="Any change to this survey or its photos would break the seal.">
      <DescribedFields fields={describeSeal(entry, entry.canonicalJson)} columnCount={2} />
    </Card>
  );
}
