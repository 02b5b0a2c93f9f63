import { useGetPolicyQuery } from '../api/generated/api';

/** An unknown policy allows claims, so a receipt can always be saved; the server decides later. */
export default function useCanClaim() {
  return useGetPolicyQuery().currentData?.services.includes('expense') ?? true;
}
