declare module 'edifact' {
  import {EventEmitter} from 'node:events';

  export class Validator {
    define(definitions: unknown): void;
  }

  export class Tracker {
    constructor(segmentTable: unknown);
    accept(tag: string): void;
  }

  export class Parser extends EventEmitter {
    constructor(validator: Validator);
    encoding(level: string): void;
    write(text: string): void;
    end(): void;
  }
}
