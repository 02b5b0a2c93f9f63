import {
  listConnectorRowRenders,
  listTimerTickRenders,
} from '../speed/workCounts';

test.each(['charge', 'park'])(
  'a timer tick of a %s session re-renders only the timer',
  async sessionType => {
    expect(await listTimerTickRenders(sessionType)).toEqual([]);
  },
);

test('a connector update re-renders only its row', async () => {
  const rerenderedRows = await listConnectorRowRenders();

  expect(rerenderedRows.length).toBe(1);
  expect(rerenderedRows[0]).toHaveTextContent(/In use.*No\. 1042/);
});
