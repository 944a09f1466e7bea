export * from './findMissingItems';
export * from './missingItem';
