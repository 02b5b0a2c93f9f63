export const MAX_CLAIM_AMOUNT_CENTS = 1000000;
export const MAX_CLAIM_AGE_DAYS = 90;
export const MAX_CLAIM_NOTE_LENGTH = 500;

// Stored drafts hold paths in DRAFTS_DIRECTORY, so renaming it needs a migration.
export const DRAFTS_DIRECTORY = 'drafts';
export const RECEIPTS_DIRECTORY = 'receipts';

export const CLAIM_CATEGORY_ICONS = {
  fuel: 'gas-station',
  parking: 'parking',
  toll: 'boom-gate',
  transit: 'train',
  other: 'dots-horizontal',
};

export const CLAIM_STATUS_TONES = {
  submitted: 'primary',
  approved: 'success',
  rejected: 'error',
};
