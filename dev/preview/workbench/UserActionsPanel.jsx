import { controls } from './controls';
import Panel from './Panel';

/** One button per entry of `actionsByLabel`; an action receives the signed-in user. */
export default function UserActionsPanel({ title, userId, actionsByLabel }) {
  return (
    <Panel title={title}>
      {runAction => (
        <div className="buttons">
          {Object.entries(actionsByLabel).map(([label, action]) => (
            <button
              key={label}
              onClick={() =>
                runAction(() => controls.impersonateUser(userId).then(action))
              }
            >
              {label}
            </button>
          ))}
        </div>
      )}
    </Panel>
  );
}
