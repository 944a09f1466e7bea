export {EventDialog, type EventRequest} from './EventDialog';
export {EVENT_ICONS} from './eventIcons';
export {LetterDialog} from './LetterDialog';
export {SummaryDownloads} from './SummaryDownloads';
