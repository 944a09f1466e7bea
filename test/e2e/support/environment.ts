import type {RealServer} from '../../support/realServer';

/** What the global setup started. It reaches the worker processes in an environment variable. */
export interface TestEnvironment {
  server: Omit<RealServer, 'stop'>;
  /** Undefined when only the console project runs. */
  previewUrl?: string;
}

export function writeTestEnvironment(environment: TestEnvironment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function readTestEnvironment(): TestEnvironment {
  if (!process.env.E2E_ENVIRONMENT) {
    throw new Error('E2E_ENVIRONMENT is not set, because globalSetup.ts has not run');
  }
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
