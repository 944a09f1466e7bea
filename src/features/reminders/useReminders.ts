import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useServices} from '../../shared/hooks';

/** Asks for the notification permission, and opens the case of a reminder that the user presses. */
export function useReminders(): void {
  const {reminders, diagnostics} = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    reminders.requestPermission().catch(diagnostics.reportError);
    return reminders.subscribeToPresses(caseId => navigation.navigate('CaseDetail', {caseId}));
  }, [reminders, diagnostics, navigation]);
}
