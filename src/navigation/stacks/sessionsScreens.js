import ActiveSessionScreen from '../../screens/Sessions/ActiveSessionScreen';
import FindParkingZoneScreen from '../../screens/Sessions/FindParkingZoneScreen';

export default [
  {
    name: 'ActiveSession',
    component: ActiveSessionScreen,
    path: 'sessions/:sessionId',
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'FindParkingZone', component: FindParkingZoneScreen },
];
