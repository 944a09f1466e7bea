import {ROLE_LABELS} from '@dewmark/domain';
import {useState} from 'react';
import {IoKeyOutline, IoLogOutOutline} from 'react-icons/io5';
import {useHref} from 'react-router';
import {getErrorMessage, httpClient, isSignedOutError} from '@/api';
import {useSession} from '@/session';
import {Avatar, Caption, Menu, useToast} from '@/ui';
import styles from './AccountMenu.module.css';
import {ChangePasswordDialog} from './ChangePasswordDialog';

export function AccountMenu() {
  const {user, organisation} = useSession();
  const showToast = useToast();
  const signInHref = useHref('/sign-in');
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  async function signOut() {
    try {
      await httpClient.DELETE('/auth/session');
    } catch (error) {
      if (!isSignedOutError(error)) {
        showToast(`You are still signed in. ${getErrorMessage(error)}`, 'danger');
        return;
      }
    }
    // Loading a new document leaves none of this user's data in memory.
    window.location.replace(signInHref);
  }

  return (
    <>
      <Menu
        trigger={
          <button type="button" className={styles.trigger} aria-label="Account">
            <Avatar name={user.displayName} />
          </button>
        }
        header={
          <>
            <strong>{user.displayName}</strong>
            <Caption>{ROLE_LABELS[user.role]}</Caption>
            <Caption>Organisation code: {organisation.orgCode}</Caption>
          </>
        }
        items={[
          {
            label: 'Change password',
            icon: IoKeyOutline,
            onSelect: () => setIsChangingPassword(true),
          },
          {label: 'Sign out', icon: IoLogOutOutline, onSelect: () => void signOut()},
        ]}
      />
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </>
  );
}
