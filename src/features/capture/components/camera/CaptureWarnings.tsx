import {formatByteCount, LOW_FREE_SPACE_BYTES} from '@dewmark/domain';
import {useQuery} from '@tanstack/react-query';
import {Banner} from '../../../../shared/components/ui';
import {useServices} from '../../../../shared/hooks';

export function LowStorageWarning() {
  const {photoFiles} = useServices();
  const {data: freeByteCount} = useQuery({
    queryKey: ['freeByteCount'],
    queryFn: () => photoFiles.getFreeByteCount(),
    staleTime: 0,
  });
  if (freeByteCount === undefined || freeByteCount >= LOW_FREE_SPACE_BYTES) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title="Storage is nearly full"
      message={`Only ${formatByteCount(freeByteCount)} is left. Free up space.`}
    />
  );
}

export function CaptureWarnings({isLocationDenied}: {isLocationDenied: boolean}) {
  const {links} = useServices();
  return (
    <>
      <LowStorageWarning />
      {isLocationDenied && (
        <Banner
          tone="warning"
          icon="location-outline"
          title="Location is off for Dewmark"
          message="Photos will save without a position."
          action={{label: 'Open settings', onPress: links.openAppSettings}}
        />
      )}
    </>
  );
}
