import {INDEPENDENCE_STATEMENT} from '@dewmark/domain';
import {AppText, Caption, Card, DividedList} from '../../../shared/components/ui';
import {useServices} from '../../../shared/hooks';
import {ExternalLinkRow} from './ExternalLinkRow';

const OFFICIAL_SOURCES = [
  {
    title: 'Awaab’s Law regulations',
    subtitle: 'SI 2025/1042 on legislation.gov.uk',
    url: 'https://www.legislation.gov.uk/uksi/2025/1042',
  },
  {
    title: 'Hazard rating (HHSRS) amendments',
    subtitle: 'SI 2026/571 on legislation.gov.uk',
    url: 'https://www.legislation.gov.uk/uksi/2026/571',
  },
];

export function AboutCard() {
  const {config} = useServices();
  return (
    <Card title="About Dewmark" subtitle={`Version ${config.appVersion}`}>
      <AppText>{INDEPENDENCE_STATEMENT}</AppText>
      <DividedList>
        {OFFICIAL_SOURCES.map(source => (
          <ExternalLinkRow key={source.url} {...source} />
        ))}
      </DividedList>
      <Caption>
        Crash and performance reports never include survey content. Map data © OpenStreetMap
        contributors (ODbL, openstreetmap.org/copyright), GeoNames (CC BY) and Natural Earth.
      </Caption>
    </Card>
  );
}
