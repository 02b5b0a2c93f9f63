import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  capturePhoto,
  compressPhoto,
  storePhoto,
} from '../services/receiptPhotos';
import usePlatform from './usePlatform';
import useToast from './useToast';

/**
 * `captureReceipt('camera' | 'library')` calls `onCaptured(receiptPath)` once the compressed photo
 * is in durable storage. `activeSource` is that argument until then.
 */
export default function useReceiptCapture(onCaptured) {
  const { t } = useTranslation('claims');
  const platform = usePlatform();
  const showToast = useToast();
  const [activeSource, setActiveSource] = useState(null);
  const isCapturingRef = useRef(false);

  /** Resolves to null after a cancellation, or after a failure that the user is told about. */
  async function createReceiptFile(source) {
    let errorKey = source;
    try {
      const photo = await capturePhoto(platform, source);
      if (photo === null) {
        return null;
      }
      errorKey = 'unreadable';
      const image = await compressPhoto(platform, photo);
      errorKey = 'storage';
      return await storePhoto(platform, image);
    } catch (error) {
      // A damaged photo is bad input, not a fault of the app.
      if (errorKey !== 'unreadable') {
        platform.crashReporter.captureException(error);
      }
      showToast(t(`captureErrors.${errorKey}`), 'error');
      return null;
    }
  }

  async function captureReceipt(source) {
    if (isCapturingRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setActiveSource(source);
    const receiptPath = await createReceiptFile(source);
    isCapturingRef.current = false;
    setActiveSource(null);
    if (receiptPath) {
      onCaptured(receiptPath);
    }
  }

  return { captureReceipt, activeSource };
}
