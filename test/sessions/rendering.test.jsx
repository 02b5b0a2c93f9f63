import { screen } from '@testing-library/react-native';
import { advanceTime, triggerEvent } from '../renderApp';
import {
  findLocation,
  renderSession,
  renderStartPanel,
} from './sessionActions';

/** Returns the `elements` that re-render during `runAction`: a render gives an element a new props object. */
async function findRerenderedElements(elements, runAction) {
  const previousProps = elements.map(element => element.props);
  await runAction();
  return elements.filter(
    (element, index) => element.props !== previousProps[index],
  );
}

test('a timer tick changes the text of the timer and re-renders no view', async () => {
  await renderSession('charge', { kwh: 28.4 });
  // The navigator's own transition timers end within the first second.
  await advanceTime(1000);
  const views = screen.root.findAll(
    element => typeof element.type === 'string',
  );

  const rerenderedViews = await findRerenderedElements(views, () =>
    advanceTime(1000),
  );

  expect(screen.getByText('0:00:02')).toBeOnTheScreen();
  expect(rerenderedViews.map(view => view.type)).toEqual([]);
});

test('a connector update re-renders only its row', async () => {
  const { api } = await renderStartPanel('charge');
  findLocation(api, 'charge').connectors[1].status = 'occupied';

  const rerenderedRows = await findRerenderedElements(
    screen.getAllByRole('radio'),
    () => triggerEvent(() => api.emit('invalidate', { tags: ['Locations'] })),
  );

  expect(rerenderedRows.length).toBe(1);
  expect(rerenderedRows[0]).toHaveTextContent(/In use.*No\. 1042/);
});
