import {ROLE_LABELS} from '@dewmark/domain';
import {useState} from 'react';
import {Row} from '../../../shared/components/layout';
import {
  Button,
  Card,
  DetailRow,
  DividedList,
  IconCircle,
  ListRow,
} from '../../../shared/components/ui';
import {useAccount} from '../../auth';
import {ChangePasswordSheet} from './ChangePasswordSheet';
import {SignOutButton} from './SignOutButton';

export function AccountCard() {
  const {user, organisation} = useAccount();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <Card>
      <ListRow
        leading={<IconCircle icon="person" tone="brand" size={48} />}
        title={user.displayName}
        subtitle={ROLE_LABELS[user.role]}
      />
      <DividedList>
        <DetailRow label="Username" value={user.username} />
        <DetailRow label="Organisation" value={organisation.name} />
        <DetailRow label="Organisation code" value={organisation.orgCode} />
      </DividedList>
      <Row wrap>
        <Button
          label="Change password"
          variant="secondary"
          onPress={() => setIsChangingPassword(true)}
        />
        <SignOutButton />
      </Row>
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </Card>
  );
}
