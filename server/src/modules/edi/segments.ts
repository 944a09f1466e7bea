import {splitIntoChunks} from '../../splitIntoChunks';
import {convertToUnoc} from './characterSet';

const TEXT_COMPONENT_LENGTH = 512;
const TEXT_COMPONENTS_PER_SEGMENT = 5;

/** A simple data element, or the components of a composite one. */
type DataElement = string | string[];

/** Lengths apply after substitution, and do not count release characters. */
export function splitText(text: string, maxLength: number): string[] {
  return splitIntoChunks([...convertToUnoc(text)], maxLength).map(chunk => chunk.join(''));
}

function formatElement(element: DataElement): string {
  const components = [element].flat().map(text => convertToUnoc(text).replace(/['+:?]/g, '?$&'));
  // The syntax requires trailing empty components to be omitted.
  return components.slice(0, components.findLastIndex(Boolean) + 1).join(':');
}

export function formatSegment(tag: string, ...elements: DataElement[]): string {
  return `${[tag, ...elements.map(formatElement)].join('+')}'`;
}

/** Returns as many FTX segments as `text` needs: none when it is empty. */
export function formatTextSegments(qualifier: string, text: string): string[] {
  return splitIntoChunks(splitText(text, TEXT_COMPONENT_LENGTH), TEXT_COMPONENTS_PER_SEGMENT).map(
    components => formatSegment('FTX', qualifier, '', '', components),
  );
}
