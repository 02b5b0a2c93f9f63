import { object, string } from 'yup';
import { MAX_CLAIM_AGE_DAYS, MAX_CLAIM_AMOUNT_CENTS } from '../config/claims';
import { isAmbiguousAmount, parseAmountCents } from './amounts';
import { addDays, getAmsterdamDate } from './dates';

function findAmountError(text) {
  if (text.trim() === '') {
    return 'amountRequired';
  }
  const amountCents = parseAmountCents(text);
  if (amountCents === null) {
    return isAmbiguousAmount(text) ? 'amountAmbiguous' : 'amountInvalid';
  }
  if (amountCents === 0) {
    return 'amountTooLow';
  }
  return amountCents > MAX_CLAIM_AMOUNT_CENTS ? 'amountTooHigh' : null;
}

function findDateError(date) {
  const today = getAmsterdamDate();
  if (date > today) {
    return 'dateInFuture';
  }
  return date < addDays(today, -MAX_CLAIM_AGE_DAYS) ? 'dateTooOld' : null;
}

const createField = findError =>
  string().test((value, { createError }) => {
    const errorKey = findError(value);
    return (
      errorKey === null ||
      createError({ message: `claims:validation.${errorKey}` })
    );
  });

export const claimSchema = object({
  receiptPath: string().required('claims:validation.receiptRequired'),
  amount: createField(findAmountError),
  date: createField(findDateError),
  category: string().required('claims:validation.categoryRequired'),
  note: string(),
});

/** Converts valid form values to the API's claim fields. */
export const toClaimFields = ({ amount, date, category, note }) => ({
  amountCents: parseAmountCents(amount),
  date,
  category,
  note: note.trim(),
});
