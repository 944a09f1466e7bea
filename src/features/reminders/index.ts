export {connectReminders} from './connectReminders';
export {useReminders} from './useReminders';
