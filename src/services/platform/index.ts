export * from './appServices';
export * from './datePicker';
export * from './location';
export * from './map';
export * from './permissions';
export * from './photos';
export * from './storage';
export * from './system';
