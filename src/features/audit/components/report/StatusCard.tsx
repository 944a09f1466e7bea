import {formatActor, formatDateTime, formatSurveyCounts} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {Stack} from '../../../../shared/components/layout';
import {AppText, Button, Caption, Card} from '../../../../shared/components/ui';
import {LinkRow} from '../LinkRow';
import type {SurveyProps} from '../SurveyLoader';
import {ReviewBanner, ReviewButtons} from '../SurveyReview';
import {CorrectionReason, ParentLink, SurveyStatusBadge} from '../VersionParts';
import {StatusBanner} from './StatusBanner';

export function StatusCard({survey, caseDetail}: SurveyProps) {
  const navigation = useNavigation();
  const {version, status, record, createdBy} = survey;
  return (
    <Card title={`Version ${version}`} accessory={<SurveyStatusBadge status={status} />}>
      <Stack gap="none">
        <AppText variant="bodyMedium">{formatActor(createdBy)}</AppText>
        <Caption>Finalised {formatDateTime(record.finalisedAt ?? record.startedAt)}</Caption>
        <Caption>{formatSurveyCounts(record)}</Caption>
      </Stack>
      <StatusBanner survey={survey} caseDetail={caseDetail} />
      <CorrectionReason survey={survey} />
      <ReviewBanner survey={survey} caseDetail={caseDetail} />
      <ReviewButtons survey={survey} caseDetail={caseDetail} />
      <LinkRow>
        <ParentLink survey={survey} />
        <Button
          label="View audit"
          icon="git-commit-outline"
          variant="link"
          onPress={() => navigation.navigate('Audit', {caseId: caseDetail.id}, {pop: true})}
        />
      </LinkRow>
    </Card>
  );
}
