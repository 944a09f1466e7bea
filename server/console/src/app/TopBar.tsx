import {Link, NavLink} from 'react-router';
import {AccountMenu} from '@/features/auth';
import {useSession} from '@/session';
import {Brand} from '@/ui';
import {getNavigationItems} from './navigation';
import styles from './TopBar.module.css';

export function TopBar() {
  const {user, organisation} = useSession();
  return (
    <header className={styles.bar}>
      <a className={styles.skipLink} href="#content">
        Skip to content
      </a>
      <Link className={styles.homeLink} to="/">
        <Brand />
      </Link>
      <span className={styles.organisationName}>{organisation.name}</span>
      <nav className={styles.navigation} aria-label="Main">
        {getNavigationItems(user.role).map(item => (
          <NavLink key={item.to} className={styles.link} to={item.to}>
            {({isActive}) => (
              <>
                {isActive ? <item.activeIcon size={20} /> : <item.icon size={20} />}
                {item.label}
              </>
            )}
          </NavLink>
        ))}
      </nav>
      <AccountMenu />
    </header>
  );
}
