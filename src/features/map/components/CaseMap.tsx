import {formatCount} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {Sheet, Stack} from '../../../shared/components/layout';
import {Divider, IconButton} from '../../../shared/components/ui';
import {useServices} from '../../../shared/hooks';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {useCaseMap, type CaseMapProps} from '../hooks/useCaseMap';
import {MapCaseCard} from './MapCaseCard';

export function CaseMap(props: CaseMapProps) {
  const styles = useStyles();
  const {TileMap} = useServices();
  const map = useCaseMap(props);

  function openListedCase(caseId: string) {
    map.closeList();
    props.onOpenCase(caseId);
  }

  return (
    <>
      <TileMap
        ref={map.mapRef}
        isInteractive
        initialViewport={map.viewport}
        markers={map.markers}
        onViewportChange={map.setViewport}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.controls}>
        <IconButton
          icon="add"
          label="Zoom in"
          isDisabled={!map.canZoomIn}
          onPress={() => map.changeZoom(1)}
        />
        <Divider />
        <IconButton
          icon="remove"
          label="Zoom out"
          isDisabled={!map.canZoomOut}
          onPress={() => map.changeZoom(-1)}
        />
        <Divider />
        <IconButton icon="scan-outline" label="Show all cases" onPress={map.showAllCases} />
      </View>
      {map.listedCases && (
        <Sheet
          title={`${formatCount(map.listedCases.length, 'case')} here`}
          onClose={map.closeList}>
          <Stack>
            {map.listedCases.map(caseRow => (
              <MapCaseCard key={caseRow.id} caseRow={caseRow} onOpenCase={openListedCase} />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    controls: {
      position: 'absolute',
      top: SPACING.md,
      right: SPACING.md,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
  }),
);
