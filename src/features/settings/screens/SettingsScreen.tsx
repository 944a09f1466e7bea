import {ScrollContent, TabHeader, TabScreen, TwoColumns} from '../../../shared/components/layout';
import {useAccount} from '../../auth';
import {AboutCard} from '../components/AboutCard';
import {AccountCard} from '../components/AccountCard';
import {ClockDefaultsCard} from '../components/ClockDefaultsCard';
import {OrganisationCard} from '../components/OrganisationCard';

export function SettingsScreen() {
  const {user, organisation} = useAccount();
  return (
    <TabScreen>
      <TabHeader title="Settings" subtitle={organisation.name} />
      <ScrollContent>
        <TwoColumns
          left={
            <>
              <AccountCard />
              <ClockDefaultsCard clockDefaults={organisation.clockDefaults} />
            </>
          }
          right={
            <>
              {user.role === 'admin' && <OrganisationCard organisation={organisation} />}
              <AboutCard />
            </>
          }
        />
      </ScrollContent>
    </TabScreen>
  );
}
