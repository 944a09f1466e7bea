export {SetupChecklist} from './SetupChecklist';
