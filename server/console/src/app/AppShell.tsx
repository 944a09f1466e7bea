import {useEffect, useRef} from 'react';
import {Outlet, useLocation} from 'react-router';
import {EmergencyBanner} from '@/features/overview';
import styles from './AppShell.module.css';
import {TopBar} from './TopBar';

export function AppShell() {
  const {pathname} = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  const previousPathnameRef = useRef(pathname);

  // Client-side navigation loads no document, so the focus and scroll position are reset here.
  useEffect(() => {
    if (previousPathnameRef.current !== pathname) {
      previousPathnameRef.current = pathname;
      mainRef.current?.focus({preventScroll: true});
      window.scrollTo(0, 0);
    }
  }, [pathname]);

  return (
    <>
      <TopBar />
      <main ref={mainRef} id="content" className={styles.main} tabIndex={-1}>
        <EmergencyBanner />
        <Outlet />
      </main>
    </>
  );
}
