import ChargeTokenReportScreen from '../../screens/Card/ChargeTokenReportScreen';
import ChargeTokenRequestScreen from '../../screens/Card/ChargeTokenRequestScreen';
import PayWithCardScreen from '../../screens/Card/PayWithCardScreen';

export default [
  {
    name: 'PayWithCard',
    component: PayWithCardScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'ChargeTokenRequest', component: ChargeTokenRequestScreen },
  { name: 'ChargeTokenReport', component: ChargeTokenReportScreen },
];
