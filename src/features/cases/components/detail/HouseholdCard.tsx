import {VULNERABILITY_LABELS, type CaseRecord} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Button, Card} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';
import {useCallPhone} from '../../../casework';

export function HouseholdCard({caseRecord}: {caseRecord: CaseRecord}) {
  const callPhone = useCallPhone();
  const {tenantName, tenantPhone, vulnerabilities} = caseRecord;
  if (tenantName === '' && tenantPhone === '' && vulnerabilities.length === 0) {
    return null;
  }
  return (
    <Card title="Household">
      <Stack gap="xs">
        {tenantName !== '' && <AppText variant="bodyMedium">{tenantName}</AppText>}
        {vulnerabilities.length > 0 && (
          <Row wrap gap="xs">
            {vulnerabilities.map(vulnerability => (
              <Badge key={vulnerability} label={VULNERABILITY_LABELS[vulnerability]} tone="info" />
            ))}
          </Row>
        )}
        {tenantPhone !== '' && (
          <Button
            label={tenantPhone}
            accessibilityLabel={`Call ${tenantPhone}`}
            icon="call-outline"
            variant="link"
            onPress={() => callPhone(tenantPhone)}
            style={styles.link}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {marginBottom: -SPACING.md},
});
