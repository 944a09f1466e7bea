import {getKeys} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api, type Schemas} from '@/api';
import {SaveBar} from '@/features/settings';
import {bindField, Card, DescriptionList, Form, Grid, QueryResult, TextField, useToast} from '@/ui';

type EdiParties = Schemas['EdiParties'];

const PARTY_LABELS: Record<keyof EdiParties, string> = {sender: 'Sender', recipient: 'Recipient'};

const FORMAT_DETAILS = [
  {label: 'Standard', value: 'UN/EDIFACT D.01B'},
  {label: 'Message', value: 'QALITY'},
  {label: 'Character set', value: 'UNOC (ISO 8859-1)'},
];

function PartiesForm({parties}: {parties: EdiParties}) {
  const showToast = useToast();
  const mutation = api.useMutation('put', '/settings/edi');
  const form = useForm({values: parties});

  async function saveParties(body: EdiParties) {
    await mutation.mutateAsync({body});
    form.reset(body);
    showToast('EDI parties saved');
  }

  return (
    <Form form={form} onSubmit={saveParties}>
      {getKeys(PARTY_LABELS).map(party => (
        <Grid key={party} minColumnWidthPx={280}>
          <TextField
            label={`${PARTY_LABELS[party]} ID`}
            spellCheck={false}
            {...bindField(form, `${party}.id`, {required: `Enter the ${party} ID`})}
          />
          <TextField
            label={`${PARTY_LABELS[party]} qualifier`}
            hint="ZZZ for an agreed ID, or 14 for a GS1 location number."
            spellCheck={false}
            {...bindField(form, `${party}.qualifier`, {required: 'Enter the qualifier'})}
          />
        </Grid>
      ))}
      <SaveBar control={form.control} />
    </Form>
  );
}

export function EdiTab() {
  const query = api.useQuery('get', '/settings/edi');
  return (
    <>
      <Card
        title="Parties"
        description="Every export names these. Agree them with your trading partner.">
        <QueryResult query={query}>{parties => <PartiesForm parties={parties} />}</QueryResult>
      </Card>
      <Card
        title="Format"
        description="Each sealed survey is one message. Download it from its case, or collect it through the API.">
        <DescriptionList items={FORMAT_DETAILS} />
      </Card>
    </>
  );
}
