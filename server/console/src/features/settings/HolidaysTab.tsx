import {
  convertToLondonDate,
  ENGLAND_AND_WALES_BANK_HOLIDAYS,
  formatCount,
  formatLongDate,
} from '@dewmark/domain';
import {useState} from 'react';
import {IoAdd, IoCalendarOutline, IoTrashOutline, IoWarning} from 'react-icons/io5';
import {useSession} from '@/session';
import {Badge, Banner, Button, Card, EmptyState, FilterPills, IconButton, Row} from '@/ui';
import {AddHolidayDialog, MissingHolidaysDialog, RemoveHolidayDialog} from './HolidayDialogs';
import styles from './Settings.module.css';

function getYear(date: string): string {
  return date.slice(0, 4);
}

function HolidayList({dates}: {dates: string[]}) {
  const [dateToRemove, setDateToRemove] = useState<string | null>(null);
  return (
    <>
      <ul className={styles.holidays}>
        {dates.map(date => (
          <li key={date}>
            <Row>
              {formatLongDate(date)}
              {!ENGLAND_AND_WALES_BANK_HOLIDAYS.includes(date) && (
                <Badge tone="warning" icon={IoWarning}>
                  Extra
                </Badge>
              )}
            </Row>
            <IconButton
              icon={IoTrashOutline}
              label={`Remove ${formatLongDate(date)}`}
              onClick={() => setDateToRemove(date)}
            />
          </li>
        ))}
      </ul>
      {dateToRemove && (
        <RemoveHolidayDialog date={dateToRemove} onClose={() => setDateToRemove(null)} />
      )}
    </>
  );
}

export function HolidaysTab() {
  const {bankHolidays} = useSession().organisation;
  const currentYear = getYear(convertToLondonDate(new Date().toISOString()));
  const [selectedYear, setSelectedYear] = useState(currentYear);
  const [dialogName, setDialogName] = useState<'add' | 'missing' | null>(null);

  const years = [...new Set([currentYear, selectedYear, ...bankHolidays.map(getYear)])].sort();
  const selectedDates = bankHolidays.filter(date => getYear(date) === selectedYear);
  const missingDates = ENGLAND_AND_WALES_BANK_HOLIDAYS.filter(date => !bankHolidays.includes(date));
  const closeDialog = () => setDialogName(null);

  return (
    <>
      {missingDates.length > 0 && (
        <Banner
          tone="info"
          action={
            <Button size="small" onClick={() => setDialogName('missing')}>
              Review
            </Button>
          }>
          Your list leaves out {formatCount(missingDates.length, 'England and Wales bank holiday')}.
        </Banner>
      )}
      <FilterPills
        label="Year"
        options={years.map(year => ({value: year, label: year}))}
        value={selectedYear}
        onChange={setSelectedYear}
      />
      <Card
        title={`Bank holidays in ${selectedYear}`}
        description="Clocks skip these days and weekends. The emergency clock never stops."
        actions={
          <Button size="small" icon={IoAdd} onClick={() => setDialogName('add')}>
            Add a holiday
          </Button>
        }
        isFlush>
        {selectedDates.length > 0 ? (
          <HolidayList dates={selectedDates} />
        ) : (
          <EmptyState
            icon={IoCalendarOutline}
            title="No holidays listed"
            message="Every weekday of this year counts as a working day until you add one."
          />
        )}
      </Card>
      {dialogName === 'add' && <AddHolidayDialog onClose={closeDialog} />}
      {dialogName === 'missing' && (
        <MissingHolidaysDialog dates={missingDates} onClose={closeDialog} />
      )}
    </>
  );
}
