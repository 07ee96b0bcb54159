import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polygon, UrlTile, type LatLng, type Region } from 'react-native-maps';
import { toRadians } from '../core/geo/angles';
import { AREA_RADIUS_KM } from '../core/geo/areaPoints';
import { getDestination, KM_PER_LATITUDE_DEGREE, type Coordinates } from '../core/geo/coordinates';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_SIZE_PX } from '../core/geo/webMercator';
import { ColorSchemeContext, useColors } from '../theme/colorScheme';
import { TOUCH_TARGET } from '../theme/metrics';
import { getRingRadius, type AreaMapProps, type FacingCone } from '../ui/map/areaMapProps';
import { AreaMarker, describeAreaPoint } from '../ui/map/AreaMarker';
import { MapFrame } from '../ui/map/MapFrame';

const CONE_ARC_STEPS = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1];

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function getInitialRegion({ center, width, height }: AreaMapProps): Region {
  const degreesPerPoint = AREA_RADIUS_KM / KM_PER_LATITUDE_DEGREE / getRingRadius(width, height);
  return {
    ...toLatLng(center),
    latitudeDelta: height * degreesPerPoint,
    longitudeDelta: Math.min(180, (width * degreesPerPoint) / Math.cos(toRadians(center.lat))),
  };
}

function getConeVertices(center: Coordinates, { bearing, halfWidth }: FacingCone): LatLng[] {
  const arc = CONE_ARC_STEPS.map((step) => getDestination(center, bearing + step * halfWidth, AREA_RADIUS_KM));
  return [center, ...arc].map(toLatLng);
}

/** react-native-maps with our tiles in place of the platform's base map. */
export function NativeAreaMap(props: AreaMapProps): ReactNode {
  const { center, centerName, points, betterPointIndex, cone, tileUrlTemplate, width, height, onPointPress } = props;
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);

  return (
    <MapFrame width={width} height={height}>
      <MapView
        key={colorScheme}
        style={StyleSheet.absoluteFill}
        initialRegion={getInitialRegion(props)}
        // iOS has no "none"; there, shouldReplaceMapContent hides the base map.
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle={colorScheme}
        minZoomLevel={MIN_TILE_ZOOM}
        maxZoomLevel={MAX_TILE_ZOOM + 1}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
      >
        <UrlTile
          urlTemplate={tileUrlTemplate}
          tileSize={TILE_SIZE_PX}
          minimumZ={MIN_TILE_ZOOM}
          maximumNativeZ={MAX_TILE_ZOOM}
          shouldReplaceMapContent
          zIndex={-1}
        />
        {cone && (
          <Polygon
            coordinates={getConeVertices(center, cone)}
            fillColor={`${colors.accent}38`}
            strokeColor="transparent"
          />
        )}
        <Circle
          center={toLatLng(center)}
          radius={AREA_RADIUS_KM * 1000}
          strokeColor={colors.secondary}
          lineDashPattern={[3, 5]}
        />
        {points.map((point) => {
          const isBetter = point.pointIndex === betterPointIndex;
          return (
            <Marker
              // Android draws a marker to a bitmap, so a changed one is mounted again.
              key={`${describeAreaPoint(point)},${point.chance?.rain},${isBetter}`}
              accessibilityLabel={describeAreaPoint(point)}
              coordinate={toLatLng(point)}
              anchor={{ x: 0.5, y: 0.5 }}
              onPress={() => onPointPress(point.pointIndex)}
            >
              <View collapsable={false} style={styles.marker}>
                <AreaMarker point={point} centerName={centerName} isBetter={isBetter} />
              </View>
            </Marker>
          );
        })}
      </MapView>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  marker: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 4 },
});
