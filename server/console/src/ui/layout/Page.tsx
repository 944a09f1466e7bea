import type {ReactNode} from 'react';
import {IoChevronBack} from 'react-icons/io5';
import {Link} from 'react-router';
import {Caption} from '../data/Caption';
import styles from './Page.module.css';
import {Row, Stack} from './Stack';

export function DocumentTitle({title}: {title: string}) {
  return <title>{`${title} · Dewmark`}</title>;
}

interface PageProps {
  /** The page's heading and the browser tab's title. */
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  backLink?: {to: string; label: string};
  children: ReactNode;
}

export function Page({title, subtitle, actions, backLink, children}: PageProps) {
  return (
    <Stack>
      <DocumentTitle title={title} />
      <header className={styles.header}>
        <div className={styles.heading}>
          {backLink && (
            <Link className={styles.backLink} to={backLink.to}>
              <IoChevronBack />
              {backLink.label}
            </Link>
          )}
          <h1>{title}</h1>
          {subtitle && <Caption>{subtitle}</Caption>}
        </div>
        {actions && <Row gap="md">{actions}</Row>}
      </header>
      {children}
    </Stack>
  );
}
