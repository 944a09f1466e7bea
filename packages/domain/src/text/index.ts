export * from './formatNumber';
export * from './splitAddress';
