import {NavLink} from 'react-router';
import styles from './TabLinks.module.css';

interface TabLinksProps {
  label: string;
  links: readonly {to: string; label: string}[];
}

/** Navigates between the child routes of one page. */
export function TabLinks({label, links}: TabLinksProps) {
  return (
    <nav className={styles.tabs} aria-label={label}>
      {links.map(link => (
        <NavLink key={link.to} className={styles.tab} to={link.to} end>
          {link.label}
        </NavLink>
      ))}
    </nav>
  );
}
