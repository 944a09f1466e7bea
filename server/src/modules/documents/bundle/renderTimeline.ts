import {
  CASE_STATUS_LABELS,
  compareInstants,
  describeCaseEvent,
  formatDateTime,
  getEventPhoto,
  getVoidedEventIds,
  HAZARD_LABELS,
  joinLabelParts,
  type Milestone,
  MILESTONE_BASIS_LABELS,
  MILESTONE_LABELS,
  MILESTONE_STATE_LABELS,
  MILESTONE_STATE_TONES,
  TIMING_PROBLEM_LABELS,
} from '@dewmark/domain';
import type {AuditEvent} from '../../audit/schemas';
import type {Case} from '../../cases/schemas';
import type {CaseEvent} from '../../events/schemas';
import {formatActor, formatChange} from '../formatting';
import type {Block} from '../pdf/blocks';
import {createBrandedLayout} from '../pdf/brandedLayout';
import {createBadge, createText} from '../pdf/elements';
import {renderPdf} from '../pdf/renderPdf';
import {createFields, createHeading} from '../pdf/sections';
import {type Column, createRow, createTable} from '../pdf/table';
import {TEXT_STYLES} from '../pdf/theme';
import type {DocumentSource} from '../source';

interface TimelineEntry extends Pick<AuditEvent, 'at' | 'actor'> {
  title: string;
  detail: string;
  notes: string[];
}

function createTextColumn<Row>(
  label: string,
  width: number | null,
  getText: (row: Row) => string | null,
): Column<Row> {
  return {
    label,
    width,
    createCell: (row, cellWidth) => createText(getText(row) ?? '–', TEXT_STYLES.cell, cellWidth),
  };
}

const MILESTONE_COLUMNS: Column<Milestone>[] = [
  createTextColumn('Milestone', null, ({kind}) => MILESTONE_LABELS[kind]),
  createTextColumn('Basis', 86, ({basis}) => MILESTONE_BASIS_LABELS[basis]),
  createTextColumn('Due', 92, ({dueAt}) => formatDateTime(dueAt)),
  createTextColumn('Done', 92, ({doneAt}) => doneAt && formatDateTime(doneAt)),
  {
    label: 'State',
    width: 62,
    createCell: ({state}, width) =>
      createBadge(
        {label: MILESTONE_STATE_LABELS[state], tone: MILESTONE_STATE_TONES[state]},
        width,
      ),
  },
];

const ENTRY_COLUMNS: Column<TimelineEntry>[] = [
  createTextColumn('When', 92, ({at}) => formatDateTime(at)),
  {
    label: 'What happened',
    width: null,
    createCell: ({title, detail, notes}, width) => [
      ...createText(title, TEXT_STYLES.cellTitle, width),
      ...createText(detail, TEXT_STYLES.cell, width),
      ...notes.flatMap(note => createText(note, TEXT_STYLES.caption, width)),
    ],
  },
  createTextColumn('By', 100, ({actor}) => actor && formatActor(actor)),
];

function listEventEntries(events: CaseEvent[]): TimelineEntry[] {
  const voidedEventIds = getVoidedEventIds(events);
  return events.map(event => {
    const {occurredAt, recordedAt, actor, timingProblem} = event;
    const {title, detail} = describeCaseEvent(event, events);
    const photo = getEventPhoto(event);
    const recordNote = joinLabelParts(
      `Recorded ${formatDateTime(recordedAt)}`,
      timingProblem && TIMING_PROBLEM_LABELS[timingProblem],
    );
    return {
      at: occurredAt,
      actor,
      title: voidedEventIds.has(event.id) ? `${title} (voided)` : title,
      detail,
      notes: photo ? [recordNote, `Photo ${photo.sha256}`] : [recordNote],
    };
  });
}

function listEntries({events, auditEvents}: Case): TimelineEntry[] {
  const auditEntries = auditEvents.map(({at, actor, detail, changes}) => ({
    at,
    actor,
    title: '',
    detail,
    notes: changes.map(formatChange),
  }));
  return [...auditEntries, ...listEventEntries(events)].sort((first, second) =>
    compareInstants(first.at, second.at),
  );
}

function createSection<Row>(title: string, columns: Column<Row>[], rows: Row[]): Block[] {
  const rowBlocks = rows.flatMap(row => createRow(columns, row));
  return [...createHeading(title), ...createTable(columns, rowBlocks)];
}

export function renderTimeline({
  caseCopy,
  organisation,
  now,
}: DocumentSource): AsyncGenerator<Buffer> {
  const {address, uprn, hazardTypes} = caseCopy;
  const fields = [
    {label: 'UPRN', value: uprn},
    {label: 'Reported', value: formatDateTime(caseCopy.reportedAt)},
    {label: 'Status', value: CASE_STATUS_LABELS[caseCopy.status]},
    {label: 'Exported', value: formatDateTime(now)},
    {label: 'Hazards', value: hazardTypes.map(type => HAZARD_LABELS[type]).join(', ')},
    {label: 'Reference', value: caseCopy.externalRef ?? ''},
    {label: 'Reported problem', value: caseCopy.reportedProblem, isLongText: true},
  ];
  return renderPdf(
    createBrandedLayout(
      {documentName: 'Case timeline', organisationName: organisation.name, address, uprn},
      [
        ...createFields(fields.filter(field => field.value !== '')),
        ...createSection('Deadlines', MILESTONE_COLUMNS, caseCopy.milestones),
        ...createSection('Timeline', ENTRY_COLUMNS, listEntries(caseCopy)),
      ],
    ),
  );
}
