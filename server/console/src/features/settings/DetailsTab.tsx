import {LIMITS} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api, type RequestBody} from '@/api';
import {useSession} from '@/session';
import {bindField, Card, Form, Grid, Stack, TextAreaField, TextField, useToast} from '@/ui';
import {SaveBar} from './SaveBar';

export function DetailsTab() {
  const {name, orgCode, contact, dutyPhone} = useSession().organisation;
  const showToast = useToast();
  const mutation = api.useMutation('put', '/settings/details');
  const form = useForm({defaultValues: {name, contact, dutyPhone}});

  async function saveDetails(body: RequestBody<'updateDetails'>) {
    await mutation.mutateAsync({body});
    form.reset(body);
    showToast('Details saved');
  }

  return (
    <Form form={form} onSubmit={saveDetails}>
      <Card title="Organisation">
        <Grid minColumnWidthPx={280}>
          <TextField
            label="Name"
            maxLength={LIMITS.nameLength}
            {...bindField(form, 'name', {required: 'Enter your organisation’s name'})}
          />
          <TextField
            label="Organisation code"
            hint="Your staff type this to sign in. It cannot be changed."
            value={orgCode}
            disabled
          />
        </Grid>
      </Card>
      <Card
        title="Contact details"
        description="Tenants see these in written summaries and letters.">
        <Stack>
          <TextAreaField
            label="Postal address"
            maxLength={LIMITS.addressLength}
            {...bindField(form, 'contact.address')}
          />
          <Grid minColumnWidthPx={280}>
            <TextField label="Phone" type="tel" {...bindField(form, 'contact.phone')} />
            <TextField label="Email" type="email" {...bindField(form, 'contact.email')} />
          </Grid>
        </Stack>
      </Card>
      <Card title="Emergencies">
        <TextField
          label="Duty phone"
          hint="The number a surveyor calls on finding an emergency. It should be answered at all hours."
          type="tel"
          {...bindField(form, 'dutyPhone')}
        />
      </Card>
      <SaveBar control={form.control} />
    </Form>
  );
}
