import {diffSurveys, formatDateTime, joinLabelParts} from '@dewmark/domain';
import {formatActor, formatChange} from '../formatting';
import type {Block} from '../pdf/blocks';
import {createText} from '../pdf/elements';
import {createBanner, createHeading} from '../pdf/sections';
import {type Column, createRow, createTable} from '../pdf/table';
import {TEXT_STYLES} from '../pdf/theme';
import {type DocumentSource, findOriginal, findParent, type VerifiedSeal} from '../source';

/** Returns the original of `seal` and its corrections, oldest first. Other visits are left out. */
export function listVersions(seal: VerifiedSeal, seals: VerifiedSeal[]): VerifiedSeal[] {
  return seals.filter(other => findOriginal(other, seals) === findOriginal(seal, seals));
}

export function createVersionWarnings(
  {caseCopy, seals}: DocumentSource,
  current: VerifiedSeal,
  versions: VerifiedSeal[],
): Block[][] {
  const warnings: Block[][] = [];
  const latest = versions.at(-1) ?? current;
  if (latest !== current) {
    const detail = `This survey was corrected. Use version ${latest.version}, sealed ${formatDateTime(latest.sealedAt)}.`;
    warnings.push([createBanner({label: 'Superseded', tone: 'danger'}, detail)]);
  }
  if (caseCopy.chain.filter(entry => entry.caseId === caseCopy.id).length > seals.length) {
    const detail =
      'Another survey of this case does not match its seal. It may be another version of this one.';
    warnings.push([
      createBanner({label: 'Version history may be incomplete', tone: 'danger'}, detail),
    ]);
  }
  return warnings;
}

function createDetails(seal: VerifiedSeal, versions: VerifiedSeal[], width: number): Block[] {
  const {cell, cellTitle, caption} = TEXT_STYLES;
  const parent = findParent(seal, versions);
  const changes = parent ? diffSurveys(parent.survey, seal.survey) : [];
  const summary = joinLabelParts(
    `Sealed ${formatDateTime(seal.sealedAt)}`,
    formatActor(seal.author),
  );
  return [
    ...createText(seal.correctionReason ?? 'Original survey', cellTitle, width),
    ...createText(summary, cell, width),
    ...changes.flatMap(change => createText(formatChange(change), cell, width)),
    ...createText(seal.sealHash, caption, width),
  ];
}

export function createVersionHistory(current: VerifiedSeal, versions: VerifiedSeal[]): Block[] {
  const columns: Column<VerifiedSeal>[] = [
    {
      label: 'Version',
      width: 70,
      createCell: (seal, width) => [
        ...createText(`Version ${seal.version}`, TEXT_STYLES.cellTitle, width),
        ...createText(seal === current ? 'This report' : '', TEXT_STYLES.caption, width),
      ],
    },
    {
      label: 'Reason and changes',
      width: null,
      createCell: (seal, width) => createDetails(seal, versions, width),
    },
  ];
  const rows = versions.flatMap(seal => createRow(columns, seal));
  return [...createHeading('Version history'), ...createTable(columns, rows)];
}
