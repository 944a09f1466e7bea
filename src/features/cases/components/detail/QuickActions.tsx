import {listApplicableLetterTypes} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionSheet, Row, type SheetAction} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';
import {useCallPhone} from '../../../casework';
import type {CaseSectionProps} from '../../hooks/useCaseActions';
import {buildEventActions, MORE_MENU} from './eventMenus';

export function QuickActions({input, actions}: CaseSectionProps) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const callPhone = useCallPhone();
  const {id: caseId, tenantPhone} = input.caseRecord;
  const editAction: SheetAction = {
    label: 'Edit case',
    description: 'Address, report, household and appointment',
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditCase', {caseId}),
  };
  const lettersAction: SheetAction = {
    label: 'Letters to the tenant',
    description: 'The summary, safety advice and updates',
    icon: 'document-text-outline',
    onPress: () => navigation.navigate('WrittenSummary', {caseId}),
  };
  return (
    <Row wrap>
      {tenantPhone !== '' && (
        <Button
          label="Call"
          accessibilityLabel="Call the tenant"
          icon="call-outline"
          variant="secondary"
          onPress={() => callPhone(tenantPhone)}
          style={styles.button}
        />
      )}
      {actions.recordableEventTypes.includes('accessAttempted') && (
        <Button
          label="No access"
          icon="hand-left-outline"
          variant="secondary"
          onPress={() => actions.openEventForm('accessAttempted')}
          style={styles.button}
        />
      )}
      <Button
        label="More"
        accessibilityLabel="More actions"
        icon="ellipsis-horizontal"
        variant="secondary"
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      />
      {isMenuOpen && (
        <ActionSheet
          title="More actions"
          actions={[
            editAction,
            ...(listApplicableLetterTypes(input).length > 0 ? [lettersAction] : []),
            ...buildEventActions(MORE_MENU, actions),
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.sm},
});
