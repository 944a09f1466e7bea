import {formatNumber, type Position} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText, Icon} from '../../../shared/components/ui';
import {LIGHT_COLORS, RADIUS, TOUCH_TARGET_SIZE} from '../../../theme';
import type {PinState} from '../casePins';
import {PIN_APPEARANCES} from '../pinAppearance';

const MARKER_SIZE = {width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE};

export function buildPinMarker(position: Position, state: PinState) {
  const {color, icon} = PIN_APPEARANCES[state];
  const content = (
    <View style={MARKER_SIZE}>
      <Svg {...MARKER_SIZE} viewBox="0 0 48 48">
        <Path
          testID="pin"
          d="M24 46C16 36 9 29 9 20a15 15 0 0 1 30 0c0 9-7 16-15 26z"
          fill={color}
          stroke={LIGHT_COLORS.surface}
          strokeWidth={2}
        />
      </Svg>
      <View style={styles.pinIcon}>
        <Icon name={icon} size={18} color="onMedia" />
      </View>
    </View>
  );
  return {position, size: MARKER_SIZE, anchor: 'bottom' as const, content};
}

export function buildClusterMarker(position: Position, state: PinState, caseCount: number) {
  const content = (
    <View style={[styles.cluster, {backgroundColor: PIN_APPEARANCES[state].color}]}>
      <AppText variant="captionStrong" color="onMedia" allowFontScaling={false}>
        {formatNumber(caseCount)}
      </AppText>
    </View>
  );
  return {position, size: MARKER_SIZE, anchor: 'center' as const, content};
}

const styles = StyleSheet.create({
  pinIcon: {
    position: 'absolute',
    top: 5,
    left: 9,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cluster: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: LIGHT_COLORS.surface,
    borderRadius: RADIUS.pill,
  },
});
