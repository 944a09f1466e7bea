import type {FieldChange} from '@dewmark/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Button, Icon} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';
import {LinkRow} from '../LinkRow';

const COLLAPSED_CHANGE_COUNT = 6;

function ChangeRow({label, before, after}: FieldChange) {
  const styles = useStyles();
  const isReplaced = before !== null && after !== null;
  return (
    <Row
      wrap
      accessible
      role="group"
      aria-label={`${label}: from ${before ?? 'nothing'} to ${after ?? 'nothing'}`}
      gap="xs"
      justify="space-between">
      <AppText style={styles.shrinking}>{label}</AppText>
      <Row wrap style={styles.shrinking}>
        {isReplaced && (
          <>
            <View style={styles.previousValue}>
              <AppText variant="captionStrong" color="danger" style={styles.struck}>
                {before}
              </AppText>
            </View>
            <Icon name="arrow-forward" size={16} />
          </>
        )}
        {after === null ? (
          <Badge label={before ?? ''} tone="danger" icon="remove" />
        ) : (
          <Badge label={after} tone="success" icon={isReplaced ? undefined : 'add'} />
        )}
      </Row>
    </Row>
  );
}

export function ChangeList({changes}: {changes: readonly FieldChange[]}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  return (
    <Stack>
      {visibleChanges.map((change, index) => (
        <ChangeRow key={index} {...change} />
      ))}
      {changes.length > COLLAPSED_CHANGE_COUNT && (
        <LinkRow>
          <Button
            label={isExpanded ? 'Show fewer changes' : `Show all ${changes.length} changes`}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            variant="link"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </LinkRow>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    shrinking: {flexShrink: 1},
    previousValue: {
      flexShrink: 1,
      paddingHorizontal: 10,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.dangerFill,
    },
    struck: {textDecorationLine: 'line-through'},
  }),
);
