import {getFullItemTitle} from '@dewmark/domain';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Caption, DescribedFields} from '../../../../shared/components/ui';
import {useLayoutSize, type LayoutSize} from '../../../../shared/hooks';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';
import {PhotoThumbnail} from '../../../capture';
import type {ItemRow} from '../../reportRows';

const COLUMN_COUNTS: Record<LayoutSize, number> = {compact: 2, medium: 3, wide: 4};

/** The top of a section's card. Its items follow as separate rows of the list. */
export function SectionHeading({title, note}: {title: string; note: string | null}) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.heading]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {note ? <Caption>{note}</Caption> : null}
    </View>
  );
}

interface SectionItemProps {
  caseId: string;
  row: ItemRow;
  onOpenPhoto(photoId: string): void;
}

export function SectionItem({caseId, row, onOpenPhoto}: SectionItemProps) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const columnCount = Math.max(1, Math.round(COLUMN_COUNTS[useLayoutSize()] / fontScale));
  const {item, photos, isNested, isLast} = row;
  const title = isNested ? item.title : getFullItemTitle(item);
  const fields = <DescribedFields fields={item.fields} columnCount={columnCount} />;
  const thumbnails = photos.map(({photo, name}) => (
    <PhotoThumbnail
      key={photo.id}
      caseId={caseId}
      photo={photo}
      name={name}
      onPress={() => onOpenPhoto(photo.id)}
    />
  ));

  return (
    <View style={[styles.segment, isNested && styles.nestedSegment, isLast && styles.lastSegment]}>
      {row.kind === 'photo' ? (
        <Stack>
          <Row gap="md">
            {thumbnails}
            <Stack gap="none" flex={1}>
              <AppText variant="bodyStrong">{item.title}</AppText>
              <AppText color="secondaryText">{item.parentTitle}</AppText>
            </Stack>
          </Row>
          {fields}
        </Stack>
      ) : (
        <Stack style={isNested && styles.nestedContent}>
          {title ? (
            <Row wrap justify="space-between">
              <AppText variant="bodyStrong" style={styles.title}>
                {title}
              </AppText>
              {item.status && <Badge {...item.status} />}
            </Row>
          ) : null}
          {fields}
          {thumbnails.length > 0 && <Row wrap>{thumbnails}</Row>}
        </Stack>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    segment: {
      padding: SPACING.lg,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    heading: {
      marginTop: SPACING.lg,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    nestedSegment: {paddingTop: 0, borderTopWidth: 0},
    nestedContent: {paddingLeft: SPACING.md, borderLeftWidth: 2, borderLeftColor: colors.border},
    title: {flexShrink: 1},
  }),
);
