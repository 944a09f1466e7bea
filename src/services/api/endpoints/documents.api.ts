import {callApi} from '../callApi';
import type {ApiClient} from '../types';

export const PDF_CONTENT_TYPE = 'application/pdf';

/** The server renders the report on request, and one with many photos is several megabytes. */
const REPORT_TIMEOUT_MS = 180_000;

export async function downloadSurveyReport(api: ApiClient, id: string): Promise<Uint8Array> {
  const buffer = await callApi(
    signal =>
      api.GET('/surveys/{id}/report', {params: {path: {id}}, parseAs: 'arrayBuffer', signal}),
    {
      timeoutMs: REPORT_TIMEOUT_MS,
      isValid: (_data, {headers}) => headers.get('Content-Type') === PDF_CONTENT_TYPE,
    },
  );
  return new Uint8Array(buffer);
}
