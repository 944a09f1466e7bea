import {StyleSheet, View} from 'react-native';
import {BrandMark} from '../../../shared/components/ui';
import {LIGHT_COLORS} from '../../../theme';

/** Continues the native launch screen while the cached session opens. */
export function LaunchScreen() {
  return (
    <View accessible role="progressbar" aria-label="Opening Dewmark" style={styles.screen}>
      <BrandMark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.brand,
  },
});
