export * from './airQuality';
export * from './asbestos';
export * from './assessment';
export * from './condensation';
export * from './excessCold';
export * from './hazardBands';
export * from './moisture';
export * from './radon';
