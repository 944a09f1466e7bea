import type {Role} from '@dewmark/domain';
import {
  IoBriefcase,
  IoBriefcaseOutline,
  IoGitNetwork,
  IoGitNetworkOutline,
  IoGrid,
  IoGridOutline,
  IoHome,
  IoHomeOutline,
  IoPeople,
  IoPeopleOutline,
  IoSettings,
  IoSettingsOutline,
} from 'react-icons/io5';

const LEAD_ITEMS = [
  {to: '/', label: 'Overview', icon: IoGridOutline, activeIcon: IoGrid},
  {to: '/cases', label: 'Cases', icon: IoBriefcaseOutline, activeIcon: IoBriefcase},
  {to: '/properties', label: 'Properties', icon: IoHomeOutline, activeIcon: IoHome},
];

const ADMIN_ITEMS = [
  ...LEAD_ITEMS,
  {to: '/users', label: 'Users', icon: IoPeopleOutline, activeIcon: IoPeople},
  {to: '/integrations', label: 'Integrations', icon: IoGitNetworkOutline, activeIcon: IoGitNetwork},
  {to: '/settings', label: 'Settings', icon: IoSettingsOutline, activeIcon: IoSettings},
];

export function getNavigationItems(role: Role) {
  return role === 'admin' ? ADMIN_ITEMS : LEAD_ITEMS;
}
