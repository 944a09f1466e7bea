import {useNavigation} from '@react-navigation/native';
import {Banner} from '../../../../shared/components/ui';
import {useSyncSummary} from '../../../sync';
import {useOpenReport} from '../../hooks/useOpenReport';
import type {SurveyProps} from '../SurveyLoader';

/** Says what the survey's status means, and what happens next. */
export function StatusBanner({survey, caseDetail}: SurveyProps) {
  const navigation = useNavigation();
  const openReport = useOpenReport();
  const isOnline = useSyncSummary(summary => summary.isOnline);
  const failure = useSyncSummary(({failedItems}) =>
    failedItems.find(item => item.surveyId === survey.id),
  );
  const successor = caseDetail.surveys.find(
    ({record, status}) => record.parentId === survey.id && status === 'sealed',
  );

  if (successor) {
    return (
      <Banner
        tone="warning"
        title="Superseded"
        message="This version is kept unchanged. Only the newest can be corrected."
        action={{
          label: `Open version ${successor.version}`,
          onPress: () => openReport(successor.id),
        }}
      />
    );
  }
  if (survey.status === 'sealed') {
    return (
      <Banner
        tone="brand"
        icon="lock-closed"
        title="Editing is locked"
        message="Changes need a correction."
      />
    );
  }
  if (failure) {
    return (
      <Banner
        tone="danger"
        title={`${failure.title} not accepted`}
        message={`${failure.explanation} The survey is safe on this device.`}
        action={{
          label: 'Open Sync',
          onPress: () => navigation.navigate('Tabs', {screen: 'Sync'}, {pop: true}),
        }}
      />
    );
  }
  if (survey.status === 'sealFailed') {
    return (
      <Banner
        tone="warning"
        message="Another survey of this home was sealed first. Dewmark will try again automatically."
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      title="Saved on this device"
      message={
        isOnline
          ? 'It is being sent to the server with its photos. You can leave this screen.'
          : 'It is sent automatically when you are back online.'
      }
    />
  );
}
