import {useMutation} from '@tanstack/react-query';
import {
  downloadSurveyReport,
  PDF_CONTENT_TYPE,
} from '../../../services/api/endpoints/documents.api';
import {ApiError, type SurveyDetail} from '../../../services/session';
import {useShowToast} from '../../../shared/components/ui';
import {useServices, useSession} from '../../../shared/hooks';

function describeShareFailure(error: Error): string {
  if (!(error instanceof ApiError)) {
    return 'The report could not be shared. Check free space on this device, then try again.';
  }
  return error.kind === 'network'
    ? 'You are offline. The server makes the PDF, so connect and try again.'
    : `The report could not be downloaded. ${error.userMessage}`;
}

export function useShareReport() {
  const {api} = useSession();
  const {sharing} = useServices();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn({id, uprn, version}: SurveyDetail) {
      await sharing.shareFile({
        fileName: `survey-report-${uprn}-v${version}.pdf`,
        contentType: PDF_CONTENT_TYPE,
        bytes: await downloadSurveyReport(api, id),
      });
    },
    onError: error => showToast({message: describeShareFailure(error)}),
  });
}
