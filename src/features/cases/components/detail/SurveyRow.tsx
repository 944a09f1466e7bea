import {
  convertToLondonDate,
  formatCount,
  formatShortDate,
  joinLabelParts,
  SURVEY_STATUS_LABELS,
  type SurveyRecord,
} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import type {SurveyDetail} from '../../../../services/session';
import {Badge, Touchable} from '../../../../shared/components/ui';
import {StatusRow} from './StatusRow';

function describeContents({rooms, readings, photos}: SurveyRecord): string {
  return joinLabelParts(
    formatCount(rooms.length, 'room'),
    formatCount(readings.length, 'reading'),
    formatCount(photos.length, 'photo'),
  );
}

export function SurveyRow({survey: {id, version, status, record}}: {survey: SurveyDetail}) {
  const navigation = useNavigation();
  const routeName = status === 'draft' ? 'SurveyWizard' : 'SurveyReport';
  const startDate = formatShortDate(convertToLondonDate(record.startedAt));
  return (
    <Touchable onPress={() => navigation.navigate(routeName, {surveyId: id})}>
      <StatusRow
        title={record.parentId === null ? `Survey of ${startDate}` : 'Correction'}
        caption={record.correctionReason ?? describeContents(record)}
        leading={<Badge label={`v${version}`} />}
        badge={<Badge label={SURVEY_STATUS_LABELS[status]} />}
      />
    </Touchable>
  );
}
