import { placeKey, placeNames } from '@fueltoll/core';
import LinkRow from '../../../components/LinkRow';
import ListCard from '../../../components/ListCard';
import Stack from '../../../components/Stack';
import Words from '../../../components/Words';

const EMOJI = {
  city: '🏙️',
  town: '🏙️',
  district: '🏘️',
  barangay: '🏘️',
  mall: '🛍️',
  airport: '✈️',
  terminal: '🚉',
  plaza: '🛣️',
};

export default function PlaceList({ title, places, onChoose }) {
  return (
    <Stack gap="xs">
      {title ? (
        <Words kind="label" tone="quiet">
          {title}
        </Words>
      ) : null}
      <ListCard>
        {places.map((place) => (
          <LinkRow
            key={`${placeKey(place)} ${place.label}`}
            label={place.label}
            emoji={EMOJI[place.kind] ?? '📍'}
            title={placeNames(place).name}
            detail={placeNames(place).detail}
            icon={null}
            onPress={() => onChoose(place)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
