import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getReceiptDirectory } from '../../api/claimsApi';
import usePlatform from '../../hooks/usePlatform';
import { startClaimSync } from '../../services/claimSync';

/** Sends the queued claim drafts for as long as their owner is signed in. */
export default function ClaimSync() {
  const dispatch = useDispatch();
  const { files, crashReporter } = usePlatform();

  useEffect(() => dispatch(startClaimSync()), [dispatch]);

  // Only the thumbnails outlive a launch, which bounds the storage that receipts take.
  useEffect(() => {
    files
      .deleteDirectory(getReceiptDirectory('full'))
      .catch(error => crashReporter.captureException(error));
  }, [files, crashReporter]);

  return null;
}
