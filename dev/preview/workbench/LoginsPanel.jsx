import accounts from '../../accounts.json';
import { keyValueStorage, secureStorage } from '../platform/storage';
import { controls } from './controls';
import Panel from './Panel';

async function replaceSignedInUser(account) {
  const { tokens } = await controls.signIn(account);
  const storedKeys = await keyValueStorage.getAllKeys();
  await Promise.all(storedKeys.map(keyValueStorage.removeItem));
  await secureStorage.setTokens(tokens);
}

export default function LoginsPanel({ onSignIn }) {
  return (
    <Panel title="Test logins">
      {runAction =>
        Object.values(accounts).map(account => (
          <button
            key={account.email}
            className="item"
            title={`Password: ${account.password}`}
            onClick={() =>
              runAction(() => replaceSignedInUser(account).then(onSignIn))
            }
          >
            {account.email}
            <small>{account.description}</small>
          </button>
        ))
      }
    </Panel>
  );
}
