import { useState } from 'react';
import { SERVICES } from '../../../src/config/services';
import { controls } from './controls';
import Panel from './Panel';
import SelectRow from './SelectRow';

async function fetchForm(userId) {
  const { api } = await controls.impersonateUser(userId);
  const { region } = await api.get('/me/policy');
  const { items } = await api.get('/me/budgets');
  const limits = items.map(budget => [
    budget.service,
    String(budget.limitCents / 100),
  ]);
  return { region, ...Object.fromEntries(limits) };
}

function buildPolicy(form) {
  const services = SERVICES.filter(service => form[service]);
  const limits = services.map(service => [
    service,
    Math.round(form[service] * 100),
  ]);
  return {
    services,
    region: form.region,
    limitCentsByService: Object.fromEntries(limits),
  };
}

export default function PolicyPanel({ userId }) {
  const [form, setForm] = useState(null);

  const loadForm = async () => setForm(await fetchForm(userId));
  const applyForm = () => controls.setPolicy({ id: userId }, buildPolicy(form));

  return (
    <Panel title="Policy of the signed-in user">
      {runAction =>
        form ? (
          <>
            <SelectRow
              label="Region"
              options={['NL', 'BENELUX', 'EUROPE']}
              value={form.region}
              onChange={region => setForm({ ...form, region })}
            />
            {SERVICES.map(service => (
              <label key={service}>
                {service}, € per month
                <input
                  type="number"
                  min="0"
                  placeholder="off"
                  value={form[service] ?? ''}
                  onChange={({ target }) =>
                    setForm({ ...form, [service]: target.value })
                  }
                />
              </label>
            ))}
            <small>An empty limit turns the service off.</small>
            <button onClick={() => runAction(applyForm)}>Apply</button>
          </>
        ) : (
          <button onClick={() => runAction(loadForm)}>
            Edit services, region and budgets
          </button>
        )
      }
    </Panel>
  );
}
