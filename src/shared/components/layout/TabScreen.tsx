import type {ReactNode} from 'react';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {Screen} from './Screen';

/** The root of a tab. Its `TabHeader` is under the status bar unless the top bar is above it. */
export function TabScreen({children}: {children: ReactNode}) {
  return <Screen hasDarkHeader={useLayoutSize() !== 'wide'}>{children}</Screen>;
}
