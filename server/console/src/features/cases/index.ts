import type {RouteObject} from 'react-router';

export {AssignDialog, getAssigneeName, listAssigneeOptions} from './AssignDialog';
export {CaseStatusBadge, MILESTONE_ICONS, ReviewBadge} from './CaseBadges';
export {CaseLink, useCaseColumns} from './caseColumns';
export {type CaseDetail, type CaseInput, convertToCaseDetail} from './caseInput';
export {DateTimeField} from './DateTimeField';
export {DownloadButton} from './DownloadButton';
export {ExportMenu} from './ExportMenu';
export {
  assertNoFieldErrors,
  createValidationError,
  formatDateTimeInput,
  NULL_IF_EMPTY,
  parseDateTimeInput,
} from './formValues';
export {HazardField} from './HazardField';
export {POLLING_OPTIONS, useCurrentTime} from './polling';
export {RefreshFailureBanner} from './RefreshFailureBanner';
export {SidebarLayout} from './SidebarLayout';
export {useWorkColumns} from './workColumns';

export const caseListRoutes: RouteObject[] = [
  {path: 'cases', lazy: {Component: async () => (await import('./CasesPage')).CasesPage}},
];
