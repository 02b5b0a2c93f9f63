import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch, useSelector } from 'react-redux';
import useReducedMotion from '../hooks/useReducedMotion';
import RecoveryScreen from '../screens/Account/RecoveryScreen';
import SplashScreen from '../screens/Account/SplashScreen';
import { restoreSignIn } from '../services/auth';
import { selectMagicLinkCode, signedOut } from '../store/slices/authSlice';
import { SCREENS_BY_STAGE } from './screensByStage';

const Stack = createNativeStackNavigator();

export default function RootNavigator({ stage }) {
  const dispatch = useDispatch();
  const isMotionReduced = useReducedMotion();
  const magicLinkCode = useSelector(selectMagicLinkCode);

  if (stage === 'loading') {
    return <SplashScreen />;
  }
  if (stage === 'restoreFailed') {
    return (
      <RecoveryScreen
        onRetry={() => dispatch(restoreSignIn())}
        onSignIn={() => dispatch(signedOut())}
      />
    );
  }

  // A new key empties the stack: for each stage, and for each further magic link.
  const navigationKey = stage === 'magicLinkOpened' ? magicLinkCode : stage;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {SCREENS_BY_STAGE[stage].map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          navigationKey={navigationKey}
          component={component}
          options={
            isMotionReduced ? { ...options, animation: 'fade' } : options
          }
        />
      ))}
    </Stack.Navigator>
  );
}
