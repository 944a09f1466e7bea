import type {SurveyDetail} from '../../../services/session';
import {Button} from '../../../shared/components/ui';
import {useLayoutSize} from '../../../shared/hooks';
import {useShareReport} from '../hooks/useShareReport';

/** Shows nothing unless `survey` is sealed, since only a sealed survey has a PDF. */
export function ShareReportButton({survey}: {survey: SurveyDetail | undefined}) {
  const isCompact = useLayoutSize() === 'compact';
  const {mutate: shareReport, isPending} = useShareReport();
  if (survey?.status !== 'sealed') {
    return null;
  }
  return (
    <Button
      label={isCompact ? 'Share' : 'Share report'}
      accessibilityLabel="Share report"
      icon="share-outline"
      variant="secondary"
      isLoading={isPending}
      onPress={() => shareReport(survey)}
    />
  );
}
