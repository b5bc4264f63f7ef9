import { placeNames, writeCoordinates } from '@fueltoll/core';
import MarkerIcon from '../../../components/map/MarkerIcon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Words from '../../../components/Words';
import { tripPlaces } from '../tripPlaces';

/** Each place as a link gives it away: by name and by position. */
export default function RevealedPlaces({ plan }) {
  return tripPlaces(plan).map((place) => (
    <Row key={place.role}>
      <MarkerIcon kind={place.kind} />
      <Stack grow gap="none">
        <Words kind="strong">{place.label || placeNames(place).name}</Words>
        <Words kind="small" tone="quiet">
          {writeCoordinates(place)}
        </Words>
      </Stack>
    </Row>
  ));
}
