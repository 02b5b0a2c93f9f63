import { useEffect, useState } from 'react';
import { controls } from './controls';
import Panel from './Panel';
import SelectRow from './SelectRow';

const OPERATOR_MODES = ['normal', 'slow', 'silent', 'refusing'];

function OperatorModeRow({ label, simulatorPath, runAction }) {
  const [mode, setMode] = useState('normal');
  const url = `${simulatorPath}/control/mode`;

  useEffect(() => {
    controls.simulators.get(url).then(reply => setMode(reply.mode));
  }, [url]);

  async function changeMode(newMode) {
    await controls.simulators.put(url, { mode: newMode });
    setMode(newMode);
  }

  return (
    <SelectRow
      label={label}
      options={OPERATOR_MODES}
      value={mode}
      onChange={newMode => runAction(() => changeMode(newMode))}
    />
  );
}

const unplugCables = () =>
  controls.simulators.post('/charge-operator/control/unplug', {});

export default function OperatorsPanel() {
  return (
    <Panel title="Operators">
      {runAction => (
        <>
          <OperatorModeRow
            label="Charging"
            simulatorPath="/charge-operator"
            runAction={runAction}
          />
          <OperatorModeRow
            label="Parking"
            simulatorPath="/parking-operator"
            runAction={runAction}
          />
          <button onClick={() => runAction(unplugCables)}>
            Unplug the cable
          </button>
        </>
      )}
    </Panel>
  );
}
