import { getPointKey } from '../../utils/mapGeometry';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const CATEGORY_ICONS = {
  city: 'city-variant-outline',
  address: 'map-marker-outline',
  poi: 'store-marker-outline',
};

/** `icon` replaces the icon of each destination's category. */
export default function DestinationList({ destinations, icon, onSelect }) {
  return (
    <Card hasDividers>
      {destinations.map((destination, index) => (
        <ListRow
          key={`${index}:${getPointKey(destination)}`}
          icon={icon ?? CATEGORY_ICONS[destination.category]}
          title={destination.name}
          subtitle={destination.description}
          onPress={() => onSelect(destination)}
        />
      ))}
    </Card>
  );
}
