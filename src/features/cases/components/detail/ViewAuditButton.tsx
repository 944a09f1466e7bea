import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../../shared/components/ui';

export function ViewAuditButton({
  caseId,
  variant,
}: {
  caseId: string;
  variant: 'link' | 'secondary';
}) {
  const navigation = useNavigation();
  return (
    <Button
      label="View audit"
      icon="git-commit-outline"
      variant={variant}
      onPress={() => navigation.navigate('Audit', {caseId})}
    />
  );
}
