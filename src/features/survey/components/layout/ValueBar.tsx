import {StyleSheet, View} from 'react-native';
import {createThemedStyles, RADIUS} from '../../../../theme';

/** A horizontal bar that fills the rest of its row. `fraction` is from 0 to 1. */
export function ValueBar({fraction}: {fraction: number}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, {width: `${fraction * 100}%`}]} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.neutralFill},
    fill: {minWidth: 3, height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.brand},
  }),
);
