import {
  CASE_STATUS_LABELS,
  convertToLondonDate,
  formatDate,
  HAZARD_LABELS,
  joinLabelParts,
  splitAddress,
  type HazardType,
} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {SwitchField} from '../../../../shared/components/form';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Caption, type IconName} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';
import type {CaseSectionProps} from '../../hooks/useCaseActions';

const HAZARD_ICONS: Partial<Record<HazardType, IconName>> = {
  damp: 'water',
  mould: 'leaf',
  excessCold: 'snow',
  airQuality: 'cloud',
  radon: 'nuclear',
  excessHeat: 'sunny',
  electrical: 'flash',
  fire: 'flame',
};

export function CaseHeading({input: {caseRecord}, actions}: CaseSectionProps) {
  const isCompact = useLayoutSize() === 'compact';
  const {uprn, address, reportedAt, hazardTypes, vulnerabilities, emergency, status} = caseRecord;
  const {firstLine, locality} = splitAddress(address);
  const reportDate = formatDate(convertToLondonDate(reportedAt));
  const captions = [locality, `UPRN ${uprn}`, `Reported ${reportDate}`];
  const title = (
    <AppText role="heading" variant="title">
      {firstLine}
    </AppText>
  );
  return (
    <Stack gap="xs">
      {isCompact && title}
      <Row wrap align="flex-start">
        <Stack gap="xs" style={styles.titles}>
          {!isCompact && title}
          <Caption selectable>
            {isCompact ? captions.join('\n').trim() : joinLabelParts(...captions)}
          </Caption>
        </Stack>
        <SwitchField
          label="Emergency"
          tone="danger"
          value={emergency}
          onChange={isOn => actions.openEventForm(isOn ? 'emergencyRaised' : 'emergencyCleared')}
        />
      </Row>
      <Row wrap style={styles.badges}>
        <Badge label={CASE_STATUS_LABELS[status]} />
        {hazardTypes.map(type => (
          <Badge
            key={type}
            label={HAZARD_LABELS[type]}
            tone="brand"
            icon={HAZARD_ICONS[type] ?? 'warning'}
          />
        ))}
        {vulnerabilities.length > 0 && (
          <Badge label="Vulnerable occupant" tone="info" icon="people" />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: {flexGrow: 1, flexBasis: '45%'},
  badges: {marginTop: SPACING.xs},
});
