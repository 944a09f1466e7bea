import {
  IoBriefcaseOutline,
  IoCallOutline,
  IoCheckmark,
  IoHomeOutline,
  IoPersonAddOutline,
} from 'react-icons/io5';
import {Link} from 'react-router';
import {api, getErrorMessage} from '@/api';
import {useSession} from '@/session';
import {Button, Caption, Card, Grid, IconTile, ProgressBar, Stack, useToast} from '@/ui';
import styles from './SetupChecklist.module.css';

const STEPS = [
  {
    key: 'hasContactDetails',
    to: '/settings',
    icon: IoCallOutline,
    title: 'Add contact details',
    description: 'For tenants’ letters, with a duty phone for emergencies',
  },
  {
    key: 'hasProperties',
    to: '/properties/import',
    icon: IoHomeOutline,
    title: 'Import properties',
    description: 'From a CSV or Excel file of your homes',
  },
  {
    key: 'hasSurveyors',
    to: '/users',
    icon: IoPersonAddOutline,
    title: 'Add a surveyor',
    description: 'Create the login they will use in the app',
  },
  {
    key: 'hasAssignedCases',
    to: '/cases',
    icon: IoBriefcaseOutline,
    title: 'Assign a case',
    description: 'It reaches their device at the next sync',
  },
] as const;

/** Guides an administrator through a new organisation's first steps, until done or dismissed. */
export function SetupChecklist() {
  const isAdmin = useSession().user.role === 'admin';
  const showToast = useToast();
  const {data: progress} = api.useQuery('get', '/setup', {}, {enabled: isAdmin});
  const dismissal = api.useMutation('post', '/setup/dismissal', {
    onError: error => showToast(getErrorMessage(error), 'danger'),
  });
  const doneStepCount = STEPS.filter(step => progress?.[step.key]).length;

  if (!isAdmin || !progress || progress.isDismissed || doneStepCount === STEPS.length) {
    return null;
  }
  return (
    <Card
      title="Get started"
      description={`${doneStepCount} of ${STEPS.length} steps done`}
      actions={
        <Button variant="text" size="small" onClick={() => dismissal.mutate({})}>
          Hide
        </Button>
      }>
      <Stack>
        <ProgressBar label="Steps done" value={doneStepCount} max={STEPS.length} />
        <Grid gap="md" minColumnWidthPx={250}>
          {STEPS.map(({key, to, icon, title, description}) => (
            <Link key={key} className={styles.step} to={to}>
              {progress[key] ? (
                <IconTile icon={IoCheckmark} tone="success" />
              ) : (
                <IconTile icon={icon} />
              )}
              <span>
                {title}
                <Caption>{progress[key] ? 'Done' : description}</Caption>
              </span>
            </Link>
          ))}
        </Grid>
      </Stack>
    </Card>
  );
}
