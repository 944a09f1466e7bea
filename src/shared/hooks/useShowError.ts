import {getUserMessage} from '../../services/session';
import {useShowToast} from '../components/ui/Toast';

/** Returns a function that shows the failure of an action as a toast. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return error => showToast({message: getUserMessage(error)});
}
