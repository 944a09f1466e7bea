import {convertToLondonDate, formatShortDate, formatSurveyCounts} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {SurveyDetail} from '../../../../services/session';
import {AppText, Touchable} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS} from '../../../../theme';
import {SurveyStatusBadge} from '../../../audit';
import {StatusRow} from './StatusRow';

export function SurveyRow({survey: {id, version, status, record}}: {survey: SurveyDetail}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const routeName = status === 'draft' ? 'SurveyWizard' : 'SurveyReport';
  const startDate = formatShortDate(convertToLondonDate(record.startedAt));
  return (
    <Touchable onPress={() => navigation.navigate(routeName, {surveyId: id})}>
      <StatusRow
        title={record.parentId === null ? `Survey of ${startDate}` : 'Correction'}
        caption={record.correctionReason ?? formatSurveyCounts(record)}
        leading={
          <View style={styles.versionChip}>
            <AppText variant="captionStrong" color="neutral">{`v${version}`}</AppText>
          </View>
        }
        badge={<SurveyStatusBadge status={status} />}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    versionChip: {
      minWidth: 32,
      minHeight: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.neutralFill,
    },
  }),
);
