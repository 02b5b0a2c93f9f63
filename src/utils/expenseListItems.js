/** A draft replaces its claim's row while it is being sent, and while it corrects a rejection. */
const isRepresentedBy = (claim, draft) =>
  draft.claimId === claim.id &&
  (draft.status === 'queued' ||
    (draft.rejectReason !== null && claim.status === 'rejected'));

const buildSection = (title, type, entries) => [
  title,
  ...entries.map((entry, index) => ({
    type,
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  })),
];

/** Flattens the drafts, then the claims by month, into the items of the Expenses list. */
export function buildExpenseListItems(drafts, claims) {
  const claimsByMonth = new Map();
  // A claim whose date is corrected between two page requests is on both pages.
  const claimById = new Map(claims.map(claim => [claim.id, claim]));
  for (const claim of claimById.values()) {
    if (!drafts.some(draft => isRepresentedBy(claim, draft))) {
      const month = claim.date.slice(0, 'YYYY-MM'.length);
      claimsByMonth.set(month, [...(claimsByMonth.get(month) ?? []), claim]);
    }
  }
  return [
    ...(drafts.length > 0
      ? buildSection({ type: 'title', key: 'drafts' }, 'draft', drafts)
      : []),
    ...[...claimsByMonth].flatMap(([month, monthClaims]) =>
      buildSection({ type: 'title', key: month, month }, 'claim', monthClaims),
    ),
  ];
}
