import {describePhoto, type Photo} from '@dewmark/domain';
import {Row} from '../../../../shared/components/layout';
import {AppText, DescribedFields} from '../../../../shared/components/ui';
import {GpsStatusBadge} from '../GpsStatus';

export function PhotoDetails({photo, subject}: {photo: Photo; subject?: string | null}) {
  return (
    <>
      {subject ? (
        <AppText role="heading" variant="heading">
          {subject}
        </AppText>
      ) : null}
      <Row>
        <GpsStatusBadge gps={photo} />
      </Row>
      <DescribedFields fields={describePhoto(photo)} columnCount={2} />
    </>
  );
}
