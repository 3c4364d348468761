import { MINUTE_MS, toInstant } from '@hibinoki/domain';
import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { BarChart } from 'react-native-gifted-charts';
import { layOut, press, renderApp, settle } from './support/renderApp.js';

jest.mock('expo-haptics');

const minutesAgo = (minutes) => toInstant(Date.now() - minutes * MINUTE_MS);

test('a tap buzzes, takes its detail from the strip, and is charted and editable in the log', async () => {
  await renderApp();
  await press(/^Feed/);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  await press('Formula', 'radio');

  await press('Log', 'tab');
  const chart = await screen.findByRole('img', { name: /^Feeds: once in all/ });
  layOut(chart, { width: 320 });
  await settle();
  expect(screen.UNSAFE_getByType(BarChart).props.data).toHaveLength(8);

  await press('Month', 'radio');
  await press(/Feeds: 1\./);
  await press(/^Formula/);
  expect(screen.getByRole('radio', { name: 'Formula' })).toBeChecked();
});

test('Home asks about a sleep that nobody stopped', async () => {
  await renderApp({
    seed: ({ create, child }) =>
      create('/care-events', { childId: child.id, type: 'sleep', startAt: minutesAgo(15 * 60) }),
  });
  await press(/Check the wake time/);
  expect(screen.getByText(/This sleep is unusually long/)).toBeOnTheScreen();
});

test('the calendar marks today after a tap, and lists the event', async () => {
  await renderApp();
  await press(/^Bath/);
  await press('Calendar', 'tab');
  expect(await screen.findByRole('button', { name: /Today · Care$/ })).toBeOnTheScreen();
  expect(screen.getByTestId('care-event')).toHaveTextContent(/Bath/);
});
