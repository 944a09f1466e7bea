import {StyleSheet, View} from 'react-native';
import {RADIUS, useColors, type Tone} from '../../../theme';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isSolid?: boolean;
}

export function IconCircle({icon, tone = 'neutral', size = 32, isSolid = false}: IconCircleProps) {
  const colors = useColors();
  const backgroundColor = isSolid ? colors[tone] : colors[`${tone}Fill`];
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={isSolid ? 'onSolid' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
});
