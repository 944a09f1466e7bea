import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {listApplicableLetterTypes} from '../../../casework';
import type {CaseSectionProps} from '../../hooks/useCaseActions';
import {ActionSheet, type SheetAction} from './ActionSheet';
import {buildEventActions, MORE_MENU} from './eventMenus';

export function QuickActions({input, actions}: CaseSectionProps) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const caseId = input.caseRecord.id;
  const lettersAction: SheetAction = {
    label: 'Letters to the tenant',
    description: 'The summary, safety advice and updates',
    icon: 'document-text-outline',
    onPress: () => navigation.navigate('WrittenSummary', {caseId}),
  };
  return (
    <Row wrap>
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
        label="Edit"
        accessibilityLabel="Edit case"
        icon="create-outline"
        variant="secondary"
        onPress={() => navigation.navigate('EditCase', {caseId})}
        style={styles.button}
      />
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
  button: {flexGrow: 1},
});
