export * from './bankHolidays';
export * from './calendarDates';
export * from './formatDates';
export * from './instants';
export * from './londonTime';
export * from './workingDays';
