import {getMilestoneCaption, joinLabelParts, type NextAction} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Stack} from '../../../../shared/components/layout';
import {AppText, IconCircle, Touchable} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';
import type {CaseActions} from '../../hooks/useCaseActions';

interface NextActionCardProps {
  nextAction: NextAction;
  actions: CaseActions;
}

export function NextActionCard({
  nextAction: {type, label, milestone},
  actions,
}: NextActionCardProps) {
  const styles = useStyles();
  const surveyLabel = actions.hasDraft ? 'Finish the survey' : 'Survey the home';
  return (
    <Touchable
      onPress={() =>
        type === 'startSurvey' ? actions.startOrContinueSurvey() : actions.openEventForm(type)
      }
      style={styles.card}>
      <Stack gap="none" flex={1}>
        <AppText variant="label" color="brand">
          {joinLabelParts('To do now', milestone && getMilestoneCaption(milestone))}
        </AppText>
        <AppText variant="heading">{type === 'startSurvey' ? surveyLabel : label}</AppText>
      </Stack>
      <IconCircle icon="arrow-forward" tone="brand" size={36} isSolid />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderWidth: 1,
      borderColor: colors.brand,
      borderRadius: RADIUS.card,
      backgroundColor: colors.brandFill,
    },
  }),
);
