import {useShowToast} from '../../../shared/components/ui';
import {useServices} from '../../../shared/hooks';

/** Matches the first number in free text such as "07700 900412 (after 5)". */
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s()-]*/;

/** Returns a function that opens the dialler, or shows the number on a device with none. */
export function useCallPhone(): (phone: string) => void {
  const {links} = useServices();
  const showToast = useShowToast();
  return function callPhone(phone) {
    const number = phone.replace('(0)', '').match(PHONE_NUMBER_PATTERN)?.[0] ?? '';
    links
      .openUrl(`tel:${number.replace(/[\s()-]/g, '')}`)
      .catch(() => showToast({message: `This device cannot make calls. Ring ${phone}`}));
  };
}
