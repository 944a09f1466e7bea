import {Ajv, type ErrorObject} from 'ajv';
import addFormats from 'ajv-formats';
import {Parser, Tracker, Validator} from 'edifact';
import {readReferenceFile} from './referenceFiles';

export interface Segment {
  tag: string;
  elements: string[][];
}

export async function readReferenceJson<Value = object>(relativePath: string): Promise<Value> {
  return JSON.parse((await readReferenceFile(relativePath)).toString()) as Value;
}

export async function createHactValidator(
  exchangeName: string,
): Promise<(message: unknown) => ErrorObject[]> {
  const ajv = new Ajv({allErrors: true, strict: false});
  addFormats(ajv);
  const validate = ajv.compile(await readReferenceJson(`hact/${exchangeName}.schema.json`));
  return message => (validate(message) ? [] : validate.errors!);
}

/** Throws unless every character, element and segment order is valid for D.01B QALITY. */
export async function parseInterchange(bytes: Buffer): Promise<Segment[]> {
  const validator = new Validator();
  validator.define(await readReferenceJson('edi/d01b_segments.json'));
  validator.define(await readReferenceJson('edi/d01b_elements.json'));
  const segments: Segment[] = [];
  const parser = new Parser(validator)
    .on('opensegment', (tag: string) => segments.push({tag, elements: []}))
    .on('element', () => segments.at(-1)!.elements.push([]))
    .on('component', (value: string) => segments.at(-1)!.elements.at(-1)!.push(value));
  parser.encoding('UNOC');
  parser.write(bytes.toString('latin1'));
  parser.end();

  const tracker = new Tracker(await readReferenceJson('edi/qality_d01b_structure.json'));
  // UNB and UNZ are outside the message.
  segments.slice(1, -1).forEach(({tag}) => tracker.accept(tag));
  return segments;
}
