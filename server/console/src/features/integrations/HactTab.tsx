import {getKeys} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api, type Schemas} from '@/api';
import {SaveBar} from '@/features/settings';
import {
  bindField,
  Card,
  CopyField,
  Form,
  Grid,
  QueryResult,
  SelectField,
  Stack,
  useToast,
} from '@/ui';

type HactCodes = Schemas['HactCodes'];

const PRIORITY_CODES: Schemas['HactPriorityCode'][] = ['1', '2', '3', '4', '5'];
const WORK_CLASS_CODES: Schemas['HactWorkClassCode'][] = ['0', '10', '20', '30', '40', '50', '60'];
const WORK_LABELS: Record<keyof HactCodes, string> = {
  emergency: 'Emergency',
  safety: 'Safety',
  preventative: 'Preventative',
};

function CodesForm({codes}: {codes: HactCodes}) {
  const showToast = useToast();
  const mutation = api.useMutation('put', '/settings/hact');
  const form = useForm({values: codes});

  async function saveCodes(body: HactCodes) {
    await mutation.mutateAsync({body});
    showToast('HACT codes saved');
  }

  return (
    <Form form={form} onSubmit={saveCodes}>
      <Grid gap="xl" minColumnWidthPx={190}>
        {getKeys(WORK_LABELS).map(kind => (
          <Stack key={kind} gap="md">
            <SelectField
              label={`${WORK_LABELS[kind]} priority`}
              options={PRIORITY_CODES.map(value => ({value, label: `Priority ${value}`}))}
              {...bindField(form, `${kind}.priorityCode`)}
            />
            <SelectField
              label={`${WORK_LABELS[kind]} work class`}
              options={WORK_CLASS_CODES.map(value => ({value, label: `Class ${value}`}))}
              {...bindField(form, `${kind}.workClassCode`)}
            />
          </Stack>
        ))}
      </Grid>
      <SaveBar control={form.control} />
    </Form>
  );
}

export function HactTab() {
  const query = api.useQuery('get', '/settings/hact');
  return (
    <>
      <Card
        title="Repair codes"
        description="Choose the codes of the UK Housing Data Standard 3.3 that your repairs system uses for each kind of work.">
        <QueryResult query={query}>{codes => <CodesForm codes={codes} />}</QueryResult>
      </Card>
      <Card
        title="Receiving reports"
        description="Each RaiseRepair message opens a case. One with your emergency priority also starts the emergency clock.">
        <CopyField
          label="Post messages, with an API key, to"
          value={`${window.location.origin}/hact/raise-repair`}
        />
      </Card>
      <Card title="Sending results">
        <p>
          Outstanding work is exported as RaiseRepair messages, and a sealed survey as an AssetList
          message. Download them from a case, or collect them through the API.
        </p>
      </Card>
    </>
  );
}
