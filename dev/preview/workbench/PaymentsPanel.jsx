import { controls } from './controls';
import UserActionsPanel from './UserActionsPanel';

const ACTIONS_BY_LABEL = {
  'At a pump': user => controls.payWithCard(user, { service: 'fuel' }),
  'At a garage': user => controls.payWithCard(user, { service: 'garage' }),
  'At a wash': user => controls.payWithCard(user, { service: 'wash' }),
};

export default function PaymentsPanel({ userId }) {
  return (
    <UserActionsPanel
      title="Tap the card"
      userId={userId}
      actionsByLabel={ACTIONS_BY_LABEL}
    />
  );
}
