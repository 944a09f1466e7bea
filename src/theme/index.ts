export * from './colors';
export * from './spacing';
export * from './themedStyles';
export * from './typography';
