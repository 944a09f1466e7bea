import {StyleSheet, View} from 'react-native';
import {Row} from '../../../shared/components/layout';
import {AppText, Icon} from '../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {PIN_STATES} from '../casePins';
import {PIN_APPEARANCES} from '../pinAppearance';

export function MapLegend() {
  const styles = useStyles();
  return (
    <Row wrap role="group" aria-label="Legend" style={styles.legend}>
      {PIN_STATES.map(state => PIN_APPEARANCES[state]).map(({color, icon, label}) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, {backgroundColor: color}]}>
            <Icon name={icon} size={12} color="onMedia" />
          </View>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    legend: {
      columnGap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    swatch: {
      width: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
  }),
);
