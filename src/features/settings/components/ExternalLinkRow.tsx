import {Icon, ListRow, useShowToast} from '../../../shared/components/ui';
import {useServices} from '../../../shared/hooks';

export function ExternalLinkRow({
  title,
  subtitle,
  url,
}: {
  title: string;
  subtitle: string;
  url: string;
}) {
  const {links} = useServices();
  const showToast = useShowToast();
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      trailing={<Icon name="open-outline" color="brand" />}
      onPress={() =>
        links.openUrl(url).catch(() => showToast({message: `No browser could open ${url}`}))
      }
    />
  );
}
