export {runCleanUpTasks as default} from './resources';
