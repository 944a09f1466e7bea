export * from './buildSealedSurvey';
export * from './describeVerification';
export * from './seal';
export * from './types';
export * from './verification';
export * from './verifyChain';
