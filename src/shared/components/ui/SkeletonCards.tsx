import {StyleSheet, View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {Card} from './Card';

const LINE_WIDTHS = ['55%', '80%', '40%'] as const;

/** The loading state of a list of cards. */
export function SkeletonCards({cardCount = 3}: {cardCount?: number}) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, {width}]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    list: {gap: SPACING.md},
    line: {height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.neutralFill},
  }),
);
