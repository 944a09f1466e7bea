import {parseUprn} from '@dewmark/domain';
import type {FieldDefinition} from '../reader/columns';
import type {Row, RowResults} from '../reader/rows';
import {removeDigitGrouping} from './numbers';

export const UPRN_FIELD: FieldDefinition = {
  label: 'UPRN',
  aliases: [
    'Unique property reference number',
    'Unique property reference',
    'UPRN number',
    'Property UPRN',
    'OS UPRN',
    'National UPRN',
    'NLPG UPRN',
    'LLPG UPRN',
  ],
  isRequired: true,
};

const SCIENTIFIC_PATTERN = /^(\d)[.,](\d+)e\+?(\d+)$/i;
const ZERO_FRACTION_PATTERN = /[.,]0{1,2}$/;
/** Excel saves a 12-digit number as 1.00011E+11, which a later save turns into 100011000000. */
const ROUNDED_PATTERN = /^\d{6}0{6}$/;
const UPRN_BLOCK_SIZE = 10_000;

/** Undoes a spreadsheet's number format, where it kept every digit. */
function removeNumberFormat(text: string): string {
  const [, firstDigit, fraction, exponent] = SCIENTIFIC_PATTERN.exec(text) ?? [];
  if (fraction?.length === Number(exponent)) {
    return firstDigit + fraction;
  }
  return removeDigitGrouping(text.replace(/^'/, '').replace(ZERO_FRACTION_PATTERN, ''));
}

export function readUprn(row: Row<'uprn'>): string {
  const result = parseUprn(removeNumberFormat(row.getValue('uprn').normalize('NFKC')));
  if (!result.isValid) {
    throw row.createError('uprn', result.message);
  }
  return result.uprn;
}

/**
 * Rejects 12-digit UPRNs that end in six zeros. UPRNs are issued in runs, so one that has a close
 * successor in the same file is taken to be real.
 */
export function rejectRoundedUprns<Item extends {rowNumber: number; uprn: string}>({
  items,
  rejectedRows,
}: RowResults<Item>): RowResults<Item> {
  const getBlockIndex = ({uprn}: Item) => Math.floor(Number(uprn) / UPRN_BLOCK_SIZE);
  const usedBlockIndexes = new Set(
    items.filter(item => !ROUNDED_PATTERN.test(item.uprn)).map(getBlockIndex),
  );
  const isRounded = (item: Item) =>
    ROUNDED_PATTERN.test(item.uprn) && !usedBlockIndexes.has(getBlockIndex(item));
  const roundedRows = items.filter(isRounded).map(({rowNumber, uprn}) => ({
    rowNumber,
    reason: `UPRN is “${uprn}”. A spreadsheet appears to have rounded it. Enter the full number from the original system.`,
  }));
  return {
    items: items.filter(item => !isRounded(item)),
    rejectedRows: [...rejectedRows, ...roundedRows],
  };
}
