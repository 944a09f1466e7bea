import {IoBan, IoCheckmarkCircle} from 'react-icons/io5';
import {Badge} from '@/ui';

export function UserStatusBadge({isDisabled}: {isDisabled: boolean}) {
  return isDisabled ? (
    <Badge icon={IoBan}>Disabled</Badge>
  ) : (
    <Badge tone="success" icon={IoCheckmarkCircle}>
      Active
    </Badge>
  );
}
