import ClaimDetailScreen from '../../screens/Expenses/ClaimDetailScreen';
import ClaimFormScreen from '../../screens/Expenses/ClaimFormScreen';
import ReceiptViewerScreen from '../../screens/Expenses/ReceiptViewerScreen';

export default [
  { name: 'ClaimDetail', component: ClaimDetailScreen },
  {
    name: 'ClaimForm',
    component: ClaimFormScreen,
    options: { animation: 'slide_from_bottom' },
  },
  // The back swipe would compete with panning the image.
  {
    name: 'ReceiptViewer',
    component: ReceiptViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
