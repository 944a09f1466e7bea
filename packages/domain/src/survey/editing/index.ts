export * from './createSurvey';
export * from './photos';
export * from './recomputeSurvey';
export * from './rooms';
