export * from './caseQueries';
export * from './useContentInsets';
export * from './useLayoutSize';
export * from './useNow';
export * from './useOnForeground';
export * from './useRequiredContext';
export * from './useServices';
export * from './useSession';
