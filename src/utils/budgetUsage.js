const WARNING_PERCENT = 80;

/** Returns the bar's `fraction` (0 to 1) and `level`: normal, warning or exhausted. */
export function getBudgetUsage({ spentCents, limitCents }) {
  if (spentCents >= limitCents) {
    return { fraction: 1, level: 'exhausted' };
  }
  return {
    // A refund can make spentCents negative.
    fraction: Math.max(0, spentCents / limitCents),
    level:
      spentCents * 100 >= limitCents * WARNING_PERCENT ? 'warning' : 'normal',
  };
}
