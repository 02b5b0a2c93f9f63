import { RECEIPTS_DIRECTORY } from '../config/claims';
import { api } from './generated/api';

// The server's drafts are represented by the drafts on the phone that created them.
const LISTED_STATUSES = ['submitted', 'approved', 'rejected'];

// Android applies a timeout to the whole transfer. This one allows 2 MB at 150 kbit/s.
const TRANSFER_TIMEOUT_MS = 120000;

const getReceiptUrl = claimId => `/claims/${claimId}/receipt`;

export const getReceiptDirectory = size => `${RECEIPTS_DIRECTORY}/${size}`;

/** Receipts are shown from files, because sign-out cannot clear the platform's image cache. */
async function loadReceiptFile({ claimId, receiptId, size }, files, baseQuery) {
  const path = `${getReceiptDirectory(size)}/${receiptId}.jpg`;
  if (!(await files.hasFile(path))) {
    const { data, error } = await baseQuery({
      url: getReceiptUrl(claimId),
      params: { size },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    if (error) {
      return { error };
    }
    await files.writeFile(path, data);
  }
  return { data: await files.getFileUri(path) };
}

async function loadDraftFile(path, files) {
  return (await files.hasFile(path))
    ? { data: await files.getFileUri(path) }
    : { error: { status: null, code: 'receipt_missing' } };
}

const createFileQuery = loadFile => ({
  queryFn: (arg, { extra: { platform } }, extraOptions, baseQuery) =>
    loadFile(arg, platform.files, baseQuery).catch(error => {
      platform.crashReporter.captureException(error);
      return { error: { status: null, code: 'unexpected_error' } };
    }),
});

export const claimsApi = api
  .enhanceEndpoints({
    endpoints: {
      createClaim: { invalidatesTags: [] },
      correctClaim: { invalidatesTags: [] },
      uploadReceipt: {
        query: ({ claimId, receiptUploadRequest }) => ({
          url: getReceiptUrl(claimId),
          method: 'POST',
          body: receiptUploadRequest,
          timeout: TRANSFER_TIMEOUT_MS,
        }),
        invalidatesTags: ['Claims', 'Transactions', 'Budgets'],
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listClaimPages: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ pageParam }) => ({
          url: '/claims',
          params: { status: LISTED_STATUSES, cursor: pageParam ?? undefined },
        }),
        providesTags: ['Claims'],
      }),
      getReceiptFileUri: build.query(createFileQuery(loadReceiptFile)),
      getDraftFileUri: build.query(createFileQuery(loadDraftFile)),
    }),
  });

export const {
  useListClaimPagesInfiniteQuery,
  useGetReceiptFileUriQuery,
  useGetDraftFileUriQuery,
} = claimsApi;
