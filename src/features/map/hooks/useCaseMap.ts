import {splitAddress} from '@dewmark/domain';
import {useMemo, useRef, useState} from 'react';
import type {MapMarker, MapViewport, TileMapHandle} from '../../../services/platform';
import {
  clampViewport,
  fitViewport,
  getMaxZoom,
  getViewportBounds,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../shared/components/map';
import {useNow} from '../../../shared/hooks';
import type {Size} from '../../../shared/utils/geometry';
import {TOUCH_TARGET_SIZE} from '../../../theme';
import {useAccount} from '../../auth';
import {
  createPinIndex,
  getPinState,
  listVisiblePins,
  type CasePin,
  type PinnedCase,
} from '../casePins';
import {buildClusterMarker, buildPinMarker} from '../components/markers';
import {PIN_APPEARANCES} from '../pinAppearance';

/** Pins are listed for an area this many times the view's size, so that a drag reveals them. */
const OVERSCAN_FACTOR = 2;
/** At `MAX_ZOOM` the tiles are magnified four times, which is too coarse for a first view. */
const MAX_FITTED_ZOOM = MAX_ZOOM - 1;

export interface CaseMapProps {
  cases: readonly PinnedCase[];
  size: Size;
  onOpenCase(caseId: string): void;
}

export function useCaseMap({cases, size, onOpenCase}: CaseMapProps) {
  const now = useNow();
  const {bankHolidays} = useAccount().organisation;
  const mapRef = useRef<TileMapHandle>(null);
  // Keeps the easternmost pin clear of the zoom buttons.
  const fitArea = {...size, width: size.width - TOUCH_TARGET_SIZE};
  const getFittedViewport = () => fitViewport(cases, fitArea, {maxZoom: MAX_FITTED_ZOOM});
  const [viewport, setViewport] = useState(getFittedViewport);
  const [listedCases, setListedCases] = useState<PinnedCase[] | null>(null);
  const pinIndex = useMemo(() => createPinIndex(cases), [cases]);
  const maxZoom = getMaxZoom(viewport.center);

  function moveMap(nextViewport: MapViewport) {
    mapRef.current?.setViewport(clampViewport(nextViewport));
  }

  function expandCluster(pin: CasePin) {
    if (pin.expansionZoom > maxZoom) {
      setListedCases(pin.cases);
    } else {
      moveMap({center: pin.position, zoom: pin.expansionZoom});
    }
  }

  function buildMarker(pin: CasePin): MapMarker {
    const state = getPinState(pin.cases, now, bankHolidays);
    const {label} = PIN_APPEARANCES[state];
    const [firstCase] = pin.cases;
    if (firstCase && pin.cases.length === 1) {
      return {
        ...buildPinMarker(pin.position, state),
        id: pin.id,
        accessibilityLabel: `Pin for ${splitAddress(firstCase.address).firstLine}: ${label}`,
        onPress: () => onOpenCase(firstCase.id),
      };
    }
    return {
      ...buildClusterMarker(pin.position, state, pin.cases.length),
      id: pin.id,
      accessibilityLabel: `Group of ${pin.cases.length} cases: ${label}`,
      onPress: () => expandCluster(pin),
    };
  }

  const bounds = getViewportBounds(viewport, {
    width: size.width * OVERSCAN_FACTOR,
    height: size.height * OVERSCAN_FACTOR,
  });
  return {
    mapRef,
    viewport,
    setViewport,
    markers: listVisiblePins(pinIndex, bounds, viewport.zoom).map(buildMarker),
    listedCases,
    closeList: () => setListedCases(null),
    canZoomIn: viewport.zoom < maxZoom,
    canZoomOut: viewport.zoom > MIN_ZOOM,
    changeZoom: (levelCount: number) => moveMap({...viewport, zoom: viewport.zoom + levelCount}),
    showAllCases: () => moveMap(getFittedViewport()),
  };
}
