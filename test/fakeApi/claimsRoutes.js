import { createId } from './createId';
import { FakeApiError } from './FakeApiError';

export function buildClaim(overrides) {
  const id = overrides?.id ?? createId();
  return {
    id,
    userId: createId(),
    amountCents: 3140,
    date: '2027-01-08',
    category: 'transit',
    note: 'Train to Den Haag',
    status: 'submitted',
    rejectReason: null,
    receiptId: createId(),
    receiptUri: `/claims/${id}/receipt`,
    submittedAt: '2027-01-08T17:00:00Z',
    reviewedAt: null,
    ...overrides,
  };
}

export const createState = () => ({
  claims: [],
  claimPageSize: 50,
  duplicateCheck: { duplicateOf: null, merchantName: null },
});

function findClaim({ state, params }) {
  const claim = state.claims.find(({ id }) => id === params.claimId);
  if (!claim) {
    throw new FakeApiError(404, 'not_found');
  }
  return claim;
}

const hasFields = (claim, fields) =>
  Object.entries(fields).every(([name, value]) => claim[name] === value);

function assertEditable(claim) {
  if (!['draft', 'rejected'].includes(claim.status)) {
    throw new FakeApiError(422, 'claim_already_submitted');
  }
}

const sumCents = (claims, status) =>
  claims
    .filter(claim => claim.status === status)
    .reduce((total, claim) => total + claim.amountCents, 0);

export const handlers = {
  getClaim: findClaim,
  getReceipt: () => new ArrayBuffer(8),
  checkDuplicateClaim: ({ state }) => state.duplicateCheck,

  getClaimTotals: ({ state }) => ({
    awaitingApprovalCents: sumCents(state.claims, 'submitted'),
    approvedCents: sumCents(state.claims, 'approved'),
    periodStart: '2027-01-01',
  }),

  listClaims({ state, query }) {
    const claims = state.claims
      .filter(claim => query.status.includes(claim.status))
      .sort((first, second) => second.date.localeCompare(first.date));
    const startIndex = claims.findIndex(({ id }) => id === query.cursor) + 1;
    const items = claims.slice(startIndex, startIndex + state.claimPageSize);
    const hasNextPage = startIndex + state.claimPageSize < claims.length;
    return { items, nextCursor: hasNextPage ? items.at(-1).id : null };
  },

  createClaim({ state, body }) {
    const claim = state.claims.find(
      ({ idempotencyKey }) => idempotencyKey === body.idempotencyKey,
    );
    if (!claim) {
      state.claims.push(
        buildClaim({
          ...body,
          status: 'draft',
          receiptId: null,
          receiptUri: null,
          submittedAt: null,
        }),
      );
      return state.claims.at(-1);
    }
    if (claim.status !== 'draft' && !hasFields(claim, body)) {
      throw new FakeApiError(422, 'idempotency_key_reused');
    }
    return Object.assign(claim, body);
  },

  correctClaim(request) {
    const claim = findClaim(request);
    if (!hasFields(claim, request.body)) {
      assertEditable(claim);
      Object.assign(claim, request.body, { uploadedFile: null });
    }
    return claim;
  },

  uploadReceipt(request) {
    const claim = findClaim(request);
    const uploadedFile = request.body.get('file');
    if (uploadedFile !== claim.uploadedFile) {
      assertEditable(claim);
      Object.assign(claim, {
        uploadedFile,
        status: 'submitted',
        rejectReason: null,
        receiptId: createId(),
        receiptUri: `/claims/${claim.id}/receipt`,
        submittedAt: new Date().toISOString(),
        reviewedAt: null,
      });
      request.emit('invalidate', { tags: ['Claims'] });
    }
    return claim;
  },
};
