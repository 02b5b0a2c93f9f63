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

  /** Resolves to null after a failure, which the user is told about. */
  const runStep = (step, input, errorKey) =>
    step(platform, input).catch(error => {
      // A damaged photo is bad input, not a fault of the app.
      if (step !== compressPhoto) {
        platform.crashReporter.captureException(error);
      }
      showToast(t(`captureErrors.${errorKey}`), 'error');
      return null;
    });

  async function captureReceipt(source) {
    if (isCapturingRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setActiveSource(source);
    const photo = await runStep(capturePhoto, source, source);
    const image = photo && (await runStep(compressPhoto, photo, 'unreadable'));
    const receiptPath = image && (await runStep(storePhoto, image, 'storage'));
    isCapturingRef.current = false;
    setActiveSource(null);
    if (receiptPath) {
      onCaptured(receiptPath);
    }
  }

  return { captureReceipt, activeSource };
}
