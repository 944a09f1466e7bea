export * from './correctionReason';
export * from './dateRange';
export * from './describeRange';
export * from './parseDecimal';
export * from './parseUprn';
export * from './ranges';
