import {z} from 'zod';
import {createEnumSchema} from '../../http/schemas';
import {TABLE_CONTENT_TYPES} from '../exports/writeTable';

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);

export const importOptionsSchema = z.object({
  columns: z
    .string()
    .optional()
    .meta({
      description:
        'The field of each column, comma-separated, with an empty entry for a column to ignore. ' +
        'Omit it to recognise the columns by their headers.',
    }),
  sheet: z.string().optional().meta({
    description: 'A sheet of the workbook. The default is the one with the most known headers.',
  }),
  encoding: z
    .enum(['utf-8', 'windows-1252'])
    .optional()
    .meta({
      description:
        'The encoding of a CSV file that has no byte order mark. ' +
        'The default is the charset of the Content-Type, or else UTF-8.',
    }),
  dateOrder: dateOrderSchema.optional().meta({
    description:
      'How to read a date such as 01/02/2027. When omitted it is day first, unless the file ' +
      'has a date that can only be month first: rows that depend on the order are then rejected.',
  }),
});

export const formatQuerySchema = z.object({
  format: createEnumSchema(TABLE_CONTENT_TYPES).default('xlsx'),
});

const rowNumberSchema = z.int().meta({description: 'As a spreadsheet shows it, counting from 1.'});

const rejectedRowSchema = z
  .object({rowNumber: rowNumberSchema, reason: z.string()})
  .meta({id: 'RejectedRow'});

export const importResultSchema = z
  .object({
    importedCount: z.int().meta({
      description: 'The distinct records that were accepted, whether new, updated or unchanged.',
    }),
    rejectedRows: z.array(rejectedRowSchema),
  })
  .meta({id: 'ImportResult'});

const dryRunSchema = z
  .object({
    newCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    repeatedCount: z.int().meta({description: 'Rows merged into an earlier row with their UPRN.'}),
    rejectedCount: z.int(),
    rejectedRows: z.array(rejectedRowSchema).meta({description: 'The first few.'}),
    sampleHeaders: z.array(z.string()),
    sampleRows: z.array(z.object({rowNumber: rowNumberSchema, values: z.array(z.string())})),
  })
  .meta({id: 'ImportDryRun'});

export const importPreviewSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetName: z.string().nullable().meta({description: 'Null for a CSV file.'}),
    fields: z.array(z.object({value: z.string(), label: z.string()})),
    columns: z.array(
      z.object({
        header: z.string(),
        field: z.string().nullable(),
        sampleValues: z.array(z.string()),
      }),
    ),
    mappingProblem: z.string().nullable(),
    dryRun: dryRunSchema.or(z.null()).meta({description: 'Null if there is a `mappingProblem`.'}),
  })
  .meta({id: 'ImportPreview'});

export const importProgressSchema = z
  .object({savedCount: z.int(), totalCount: z.int()})
  .meta({id: 'ImportProgress', description: 'Both are 0 unless an import is saving records.'});

export type DateOrder = z.output<typeof dateOrderSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type RejectedRow = z.output<typeof rejectedRowSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
export type ImportDryRun = z.output<typeof dryRunSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportProgress = z.output<typeof importProgressSchema>;
