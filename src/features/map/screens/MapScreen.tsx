import {formatCount} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ScrollContent, TabHeader, TabScreen} from '../../../shared/components/layout';
import {Banner, LoadErrorState, SkeletonCards} from '../../../shared/components/ui';
import {useIsShortWindow, useLayoutSize, useViewSize} from '../../../shared/hooks';
import {LIST_PANE_WIDTH, SPACING} from '../../../theme';
import {useSyncSummary} from '../../sync';
import {CaseMap} from '../components/CaseMap';
import {MapCaseList} from '../components/MapCaseList';
import {MapLegend} from '../components/MapLegend';
import {useOpenCases} from '../hooks/useOpenCases';

export function MapScreen() {
  const navigation = useNavigation();
  const isOnline = useSyncSummary(summary => summary.isOnline);
  const hasCompletedPull = useSyncSummary(summary => summary.hasCompletedPull);
  const isShort = useIsShortWindow();
  const {data, isPending, isError, refetch} = useOpenCases();
  const isMapShown = isOnline && !isError;
  const isListBesideMap = (useLayoutSize() === 'wide' || isShort) && isMapShown;
  const {size, onLayout} = useViewSize();
  const openCase = (caseId: string) => navigation.navigate('CaseDetail', {caseId});

  return (
    <TabScreen>
      <TabHeader
        title="Map"
        subtitle={data ? formatCount(data.cases.length, 'open case') : 'Open cases'}
      />
      <View style={[styles.fill, isListBesideMap && styles.panes]}>
        {isMapShown && (
          <View style={styles.mapPane}>
            <MapLegend />
            <View testID="mapArea" style={styles.fill} onLayout={onLayout}>
              {/* The key fits the map to the cases again once they have all downloaded. */}
              {data && size && (
                <CaseMap
                  key={String(hasCompletedPull)}
                  cases={data.pinnedCases}
                  size={size}
                  onOpenCase={openCase}
                />
              )}
            </View>
          </View>
        )}
        {!isOnline && (
          <View style={styles.offlineNotice}>
            <Banner
              tone="info"
              icon="cloud-offline"
              title="Map unavailable offline"
              message="Open a case to see its pin."
            />
          </View>
        )}
        <View style={isListBesideMap ? styles.listPane : styles.fill}>
          {isPending && (
            <ScrollContent>
              <SkeletonCards />
            </ScrollContent>
          )}
          {isError && <LoadErrorState title="Cases could not be loaded" onRetry={refetch} />}
          {data && <MapCaseList cases={data.cases} onOpenCase={openCase} />}
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  panes: {flexDirection: 'row-reverse'},
  mapPane: {flex: 1.7},
  listPane: {width: LIST_PANE_WIDTH},
  offlineNotice: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
});
