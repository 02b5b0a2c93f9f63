import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/layout/TabBar';
import SessionBar from '../components/sessions/SessionBar';
import CardScreen from '../screens/Card/CardScreen';
import ExpensesScreen from '../screens/Expenses/ExpensesScreen';
import MapScreen from '../screens/Map/MapScreen';
import TransactionsScreen from '../screens/Transactions/TransactionsScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Map', component: MapScreen, iconName: 'map-outline' },
  {
    name: 'Transactions',
    component: TransactionsScreen,
    iconName: 'swap-vertical',
  },
  {
    name: 'Expenses',
    component: ExpensesScreen,
    iconName: 'receipt-text-outline',
  },
  { name: 'Card', component: CardScreen, iconName: 'credit-card-outline' },
];

function renderTabBar(props) {
  // MapScreen positions its own session bar, above its sheet.
  const isMapActive = props.state.routes[props.state.index].name === 'Map';
  return <TabBar {...props} accessory={!isMapActive && <SessionBar />} />;
}

export default function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component, iconName }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ iconName }}
        />
      ))}
    </Tab.Navigator>
  );
}
