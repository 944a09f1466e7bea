export * from './countUtf8Bytes';
export * from './formatNumber';
export * from './formatText';
export * from './sanitizeText';
export * from './splitAddress';
export * from './statements';
