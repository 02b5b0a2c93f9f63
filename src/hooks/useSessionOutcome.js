import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { failedStartSeen } from '../store/slices/sessionAlertsSlice';
import useIsScreenActive from './useIsScreenActive';
import usePlatform from './usePlatform';

const FEEDBACK_BY_STATUS = {
  active: 'success',
  ended: 'success',
  startFailed: 'error',
  stopFailed: 'error',
};

/** Reacts to the status of the session on screen: with haptics, and with the receipt once it has ended. */
export default function useSessionOutcome({ id, type, transactionId }, status) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const isScreenActive = useIsScreenActive();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (status !== previousStatusRef.current && FEEDBACK_BY_STATUS[status]) {
      haptics.triggerFeedback(FEEDBACK_BY_STATUS[status]);
    }
    previousStatusRef.current = status;
  }, [status, haptics]);

  useEffect(() => {
    if (isScreenActive && status === 'ended' && transactionId) {
      navigation.replace('TransactionDetail', {
        transactionId,
        isReceipt: true,
      });
    }
  }, [isScreenActive, status, transactionId, navigation]);

  useEffect(() => {
    if (isScreenActive && status === 'startFailed') {
      dispatch(failedStartSeen({ id, type }));
    }
  }, [isScreenActive, status, id, type, dispatch]);
}
