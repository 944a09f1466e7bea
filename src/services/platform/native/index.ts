export {registerHeadlessTask} from './backgroundTasks';
export {createNativeServices} from './createNativeServices';
