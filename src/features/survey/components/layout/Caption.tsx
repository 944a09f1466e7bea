import type {ReactNode} from 'react';
import {AppText} from '../../../../shared/components/ui';

export function Caption({children}: {children: ReactNode}) {
  return (
    <AppText variant="caption" color="secondaryText">
      {children}
    </AppText>
  );
}
