import TransactionDetailScreen from '../../screens/Transactions/TransactionDetailScreen';

export default [
  { name: 'TransactionDetail', component: TransactionDetailScreen },
];
