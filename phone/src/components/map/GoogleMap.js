import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { boundsToShow } from './drawing/bounds';
import GoogleLine from './GoogleLine';
import MapFrame from './MapFrame';
import MarkerIcon from './MarkerIcon';

const WITH_MARGIN = 1.35;
const CENTRE = { x: 0.5, y: 0.5 };

/** A preview inside a scrolling page, so a drag scrolls the page and a pinch zooms the map. */
export default function GoogleMap({ label, height = 240, lines = [], markers = [] }) {
  const { south, west, north, east } = boundsToShow(lines, markers);
  const region = {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) * WITH_MARGIN,
    longitudeDelta: (east - west) * WITH_MARGIN,
  };
  return (
    <MapFrame label={label} height={height}>
      <MapView
        provider={PROVIDER_GOOGLE}
        region={region}
        scrollEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        style={StyleSheet.absoluteFill}
      >
        {lines.map((line) => (
          <GoogleLine key={line.id} line={line} />
        ))}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            title={marker.label}
            anchor={CENTRE}
          >
            <MarkerIcon kind={marker.kind} />
          </Marker>
        ))}
      </MapView>
    </MapFrame>
  );
}
