import L from 'leaflet';
import Supercluster, { type ClusterProperties, type PointFeature } from 'supercluster';

import type { MapDriver } from '../protocol';
import { postEvent } from './bridge';
import { createMarkerIcon } from './markerIcon';
import { toLatLng } from './projection';

/** With an extent of 256, the radius is in screen pixels. */
const CLUSTER_OPTIONS = { extent: 256, radius: 44, maxZoom: 15 };

/** Markers are also kept this fraction of the view beyond each edge, ready for a drag. */
const VIEW_MARGIN_RATIO = 0.25;

const DRIVER_Z_OFFSET = 1_000;
const SELECTED_Z_OFFSET = 2_000;

interface MarkerState {
  /** A marker is reused, and only moved, while its key is unchanged. A tap then survives a ping. */
  key: string;
  position: L.LatLng;
  options: L.MarkerOptions;
  onPress: () => void;
}

function toFeature(driver: MapDriver): PointFeature<{ driver: MapDriver }> {
  const coordinates = [driver.lon, driver.lat];

  return { type: 'Feature', properties: { driver }, geometry: { type: 'Point', coordinates } };
}

function describeDriver(driver: MapDriver, isSelected: boolean): MarkerState {
  const className = `driver ${driver.tone} ${isSelected ? 'selected' : ''}`;

  return {
    key: [driver.id, className, driver.initials, driver.name, driver.caption].join(),
    position: toLatLng(driver),
    options: {
      icon: createMarkerIcon(className, driver.initials, isSelected ? driver.name : driver.caption),
      title: driver.name,
      zIndexOffset: isSelected ? SELECTED_Z_OFFSET : DRIVER_Z_OFFSET,
    },
    onPress: () => postEvent({ type: 'driver_press', driverId: driver.id }),
  };
}

/** Draws the drivers in view, clustered. The selected driver is never part of a cluster. */
export function createDriverLayer(map: L.Map) {
  const driversById = new Map<string, MapDriver>();
  const markersByKey = new Map<string, L.Marker>();
  let statesByKey = new Map<string, MarkerState>();
  let selectedId: string | null = null;
  let index = buildIndex();

  function buildIndex() {
    const drivers = [...driversById.values()].filter((driver) => driver.id !== selectedId);

    return new Supercluster<{ driver: MapDriver }, object>(CLUSTER_OPTIONS).load(
      drivers.map(toFeature),
    );
  }

  function describeCluster(cluster: ClusterProperties, [lon = 0, lat = 0]: number[]): MarkerState {
    const position = toLatLng({ lat, lon });
    const icon = createMarkerIcon('cluster', String(cluster.point_count_abbreviated));

    return {
      key: [cluster.cluster_id, cluster.point_count_abbreviated].join(),
      position,
      options: { icon, zIndexOffset: DRIVER_Z_OFFSET },
      onPress: () => map.setView(position, index.getClusterExpansionZoom(cluster.cluster_id)),
    };
  }

  function listMarkerStates(): MarkerState[] {
    const view = map.getBounds().pad(VIEW_MARGIN_RATIO);
    const states = index
      .getClusters(
        [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
        map.getZoom(),
      )
      .map(({ properties, geometry }) =>
        'driver' in properties
          ? describeDriver(properties.driver, false)
          : describeCluster(properties, geometry.coordinates),
      );

    const selectedDriver = selectedId && driversById.get(selectedId);
    return selectedDriver ? [...states, describeDriver(selectedDriver, true)] : states;
  }

  function drawMarkers(): void {
    statesByKey = new Map(listMarkerStates().map((state) => [state.key, state]));

    for (const [key, marker] of markersByKey) {
      if (statesByKey.has(key)) continue;
      marker.remove();
      markersByKey.delete(key);
    }

    for (const { key, position, options } of statesByKey.values()) {
      const marker =
        markersByKey.get(key) ??
        L.marker(position, options).on('click', () => statesByKey.get(key)?.onPress());
      markersByKey.set(key, marker.setLatLng(position).addTo(map));
    }
  }

  map.on('moveend', drawMarkers);

  return {
    updateDrivers(changedDrivers: MapDriver[], removedIds: string[]): void {
      for (const driver of changedDrivers) driversById.set(driver.id, driver);
      for (const id of removedIds) driversById.delete(id);
      index = buildIndex();
      drawMarkers();
    },

    selectDriver(driverId: string | null): void {
      selectedId = driverId;
      index = buildIndex();
      drawMarkers();
    },
  };
}
