import {type TimelineEntry} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import type {SurveyDetail} from '../../../../services/session';
import {Row} from '../../../../shared/components/layout';
import {IconCircle} from '../../../../shared/components/ui';
import {createThemedStyles, SPACING} from '../../../../theme';
import {ActivityDetails} from './ActivityDetails';
import {getEntryMarker} from './markers';
import {VersionCard} from './VersionCard';

interface TimelineRowProps {
  caseId: string;
  entry: TimelineEntry<SurveyDetail>;
  isLast: boolean;
}

export function TimelineRow({caseId, entry, isLast}: TimelineRowProps) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <View style={styles.track}>
        <IconCircle {...getEntryMarker(entry)} />
        {!isLast && <View style={styles.line} />}
      </View>
      {/* The key resets the state of a recycled row. */}
      <View key={entry.id} style={styles.content}>
        {entry.kind === 'version' ? (
          <VersionCard entry={entry} />
        ) : (
          <ActivityDetails caseId={caseId} entry={entry} />
        )}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {alignItems: 'center'},
    line: {flex: 1, width: 2, marginVertical: SPACING.xs, backgroundColor: colors.controlBorder},
    content: {flex: 1, paddingBottom: SPACING.xl},
  }),
);
