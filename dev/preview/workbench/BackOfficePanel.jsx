import { controls } from './controls';
import UserActionsPanel from './UserActionsPanel';

const ACTIONS_BY_LABEL = {
  'Ship the charge token': async user =>
    `Printed number: ${await controls.shipChargeToken(user)}`,
  'Approve a claim': controls.approveClaim,
  'Reject a claim': user =>
    controls.rejectClaim(user, 'The receipt is not readable.'),
};

export default function BackOfficePanel({ userId }) {
  return (
    <UserActionsPanel
      title="Back office"
      userId={userId}
      actionsByLabel={ACTIONS_BY_LABEL}
    />
  );
}
