import { DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { launch, openLink, tap, world } from './phone.tsx';

test('a new account is asked about itself', async () => {
  await launch('newcomer');
  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

test('a notification that starts the app leads to what it is about', async () => {
  await launch('client', { tapped: { kind: 'habit', id: world.ids.habit } });
  expect(await screen.findByText('Longest streak')).toBeOnTheScreen();
});

test('a link that starts the app leads to its screen', async () => {
  await launch('loner', { link: `${world.serverUrl}/join/${world.invite.code}` });
  expect(await screen.findByText(/Maya Lindqvist/)).toBeOnTheScreen();
});

test('back from the background, the rest is over and the day has turned', async () => {
  const phone = await launch('client');
  await screen.findByText('Monday, March 1');
  await tap('Start workout');
  await tap('Done', 'checkbox');
  await screen.findByText('Skip');

  await phone.comeBackAfter(10 * MINUTE_MS);
  await waitFor(() => expect(screen.queryByText('Skip')).toBeNull());

  await openLink('today');
  await phone.comeBackAfter(DAY_MS);
  expect(await screen.findByText('Tuesday, March 2')).toBeOnTheScreen();
});

test("a program's exercises have handles to drag", async () => {
  await launch('coach');
  await openLink('programs/back-from-a-break/edit');
  await tap('Options for Week 1');
  await tap(/arrange|reorder/i);
  expect(await screen.findAllByRole('button', { name: /^Drag Goblet squat/ })).not.toEqual([]);
});
