import { api } from './generated/api';

async function readWalletStatus({ wallet, crashReporter }, last4) {
  try {
    if (!(await wallet.isAvailable())) {
      return 'unavailable';
    }
    return (await wallet.hasCard(last4)) ? 'present' : 'absent';
  } catch (error) {
    crashReporter.captureException(error);
    return 'unavailable';
  }
}

async function addCardToWallet(
  { last4, network, holderName },
  { dispatch, extra },
) {
  let apiError;

  async function fetchPayload(walletProvisionRequest) {
    // `track: false` keeps the provisioning payload out of the store.
    const { data, error } = await dispatch(
      api.endpoints.provisionWallet.initiate(
        { walletProvisionRequest },
        { track: false },
      ),
    );
    apiError = error;
    if (error) {
      throw new Error(`provisionWallet failed with code=${error.code}`);
    }
    return data;
  }

  try {
    const card = { last4, network, holderName };
    return {
      data: await extra.platform.wallet.addCard({ card, fetchPayload }),
    };
  } catch {
    return apiError ? { error: apiError } : { data: 'refused' };
  }
}

// The wallet of this phone. The card's `walletAdded` covers any of the user's phones.
export const { useAddCardToWalletMutation, useGetWalletStatusQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      getWalletStatus: build.query({
        queryFn: async (last4, { extra }) => ({
          data: await readWalletStatus(extra.platform, last4),
        }),
        providesTags: ['Card'],
      }),
      addCardToWallet: build.mutation({
        queryFn: addCardToWallet,
        invalidatesTags: ['Card'],
      }),
    }),
  });
