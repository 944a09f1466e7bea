import {SURVEY_STATUS_LABELS, type SurveyStatus} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import type {SurveyDetail} from '../../../services/session';
import {AppText, Badge, Button, type IconName} from '../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING, type Tone} from '../../../theme';
import {useOpenReport} from '../hooks/useOpenReport';

export const STATUS_APPEARANCES: Record<SurveyStatus, {tone: Tone; icon: IconName}> = {
  draft: {tone: 'neutral', icon: 'create-outline'},
  finalised: {tone: 'info', icon: 'cloud-upload-outline'},
  sealing: {tone: 'info', icon: 'sync'},
  sealed: {tone: 'brand', icon: 'lock-closed'},
  sealFailed: {tone: 'danger', icon: 'alert-circle'},
};

export function SurveyStatusBadge({status}: {status: SurveyStatus}) {
  return <Badge label={SURVEY_STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}

export function CorrectionReason({survey}: {survey: SurveyDetail}) {
  const styles = useStyles();
  const {correctionReason} = survey.record;
  if (correctionReason === null) {
    return null;
  }
  return (
    <View style={styles.reason}>
      <AppText color="neutral">
        <AppText variant="bodyStrong" color="neutral">
          Reason:
        </AppText>{' '}
        {correctionReason}
      </AppText>
    </View>
  );
}

export function ParentLink({survey: {version, record}}: {survey: SurveyDetail}) {
  const openReport = useOpenReport();
  const {parentId} = record;
  if (parentId === null) {
    return null;
  }
  return (
    <Button
      label={`Corrects version ${version - 1}`}
      icon="git-branch-outline"
      variant="link"
      onPress={() => openReport(parentId)}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    reason: {
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.neutralFill,
    },
  }),
);
