import { useGetClaimQuery } from '../../api/generated/api';
import useReceiptFile from '../../hooks/useReceiptFile';
import ReceiptPreview from './ReceiptPreview';

export default function ReceiptImage({ claimId }) {
  const claimQuery = useGetClaimQuery({ claimId });
  const fileQuery = useReceiptFile(claimQuery.currentData, 'full');

  // Until the claim is known, its query supplies the loading state and the retry.
  return (
    <ReceiptPreview query={claimQuery.currentData ? fileQuery : claimQuery} />
  );
}
