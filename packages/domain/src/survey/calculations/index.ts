export * from './computeCavityResistance';
export * from './computeHazardScore';
export * from './computeReading';
export * from './computeUValue';
export * from './verifyGpsFix';
