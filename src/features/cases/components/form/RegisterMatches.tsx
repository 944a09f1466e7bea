import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import type {RegisteredProperty} from '../../../../services/session';
import {AppText, DividedList, Icon, ListRow} from '../../../../shared/components/ui';
import {useSession} from '../../../../shared/hooks';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';

const MAX_MATCH_COUNT = 4;

interface RegisterMatchesProps {
  searchText: string;
  onSelect(property: RegisteredProperty): void;
}

/** Renders nothing without a match, because a home need not be in the register. */
export function RegisterMatches({searchText, onSelect}: RegisterMatchesProps) {
  const styles = useStyles();
  const {cases} = useSession();
  const {data: properties = []} = useQuery({
    queryKey: ['registerMatches', searchText],
    queryFn: () => cases.searchProperties(searchText, MAX_MATCH_COUNT),
    placeholderData: keepPreviousData,
    // No change notification covers the register, so a result is never reused.
    gcTime: 0,
  });
  if (properties.length === 0) {
    return null;
  }
  return (
    <View style={styles.matches}>
      <AppText variant="captionStrong" color="brand">
        In the property register
      </AppText>
      <DividedList>
        {properties.map(property => (
          <ListRow
            key={property.uprn}
            title={property.address}
            subtitle={`UPRN ${property.uprn}`}
            leading={<Icon name="home-outline" color="brand" />}
            onPress={() => onSelect(property)}
          />
        ))}
      </DividedList>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    matches: {
      gap: SPACING.xs,
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.background,
    },
  }),
);
