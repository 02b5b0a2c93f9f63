import DestinationSearchScreen from '../../screens/Map/DestinationSearchScreen';
import LocationDetailScreen from '../../screens/Map/LocationDetailScreen';

export default [
  {
    name: 'DestinationSearch',
    component: DestinationSearchScreen,
    options: { animation: 'fade' },
  },
  { name: 'LocationDetail', component: LocationDetailScreen },
];
