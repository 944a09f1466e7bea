import {addCalendarDays, convertToLondonDate, formatDate} from '@dewmark/domain';
import {useMatch} from 'react-router';
import {useSession} from '@/session';
import {Banner, LinkButton} from '@/ui';

const MIN_COVERAGE_DAYS = 365;
const HOLIDAYS_PATH = '/settings/holidays';

/** Warns when fewer than 12 months remain in the organisation's list of bank holidays. */
export function HolidayCoverageBanner() {
  const {user, organisation} = useSession();
  const isOnHolidaysTab = useMatch(HOLIDAYS_PATH) !== null;
  const today = convertToLondonDate(new Date().toISOString());
  const lastHoliday = organisation.bankHolidays.at(-1);

  if (lastHoliday && lastHoliday >= addCalendarDays(today, MIN_COVERAGE_DAYS)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={
        lastHoliday
          ? `Your list of bank holidays ends on ${formatDate(lastHoliday)}`
          : 'Your list of bank holidays is empty'
      }
      action={
        user.role === 'admin' &&
        !isOnHolidaysTab && (
          <LinkButton size="small" to={HOLIDAYS_PATH}>
            Add holidays
          </LinkButton>
        )
      }>
      A holiday that is not in the list counts as a working day. Keep at least 12 months listed.
    </Banner>
  );
}
