import {NavLink} from 'react-router';
import styles from './TabLinks.module.css';

/** Leaves part of the previous tab visible, to show that the row scrolls. */
const SCROLL_INSET_PX = 120;

interface TabLinksProps {
  label: string;
  links: readonly {to: string; label: string}[];
}

/** Scrolls the active tab into view, on mount and whenever the width of the row changes. */
function keepTabVisible(tab: HTMLElement): () => void {
  const observer = new ResizeObserver(([entry]) =>
    entry?.target.scrollTo({left: tab.offsetLeft - SCROLL_INSET_PX}),
  );
  observer.observe(tab.closest('nav') as HTMLElement);
  return () => observer.disconnect();
}

/** Navigates between the child routes of one page. */
export function TabLinks({label, links}: TabLinksProps) {
  return (
    <nav className={styles.tabs} aria-label={label}>
      {links.map(link => (
        <NavLink key={link.to} className={styles.tab} to={link.to} end>
          {({isActive}) => <span ref={isActive ? keepTabVisible : null}>{link.label}</span>}
        </NavLink>
      ))}
    </nav>
  );
}
