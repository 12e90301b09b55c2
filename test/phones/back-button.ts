import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { launch, openLink, pressAndroidBack, tap } from './phone.tsx';

test('Back goes from signing up to signing in', async () => {
  await launch(null);
  await tap('Create an account');
  await screen.findAllByRole('radio');
  await pressAndroidBack();
  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});

test('Back leaves a workout running, and asks before it drops what was typed', async () => {
  await launch('client');
  await tap('Start workout');
  await screen.findByText('Finish');
  await pressAndroidBack();
  expect(await screen.findByText(/in progress/)).toBeOnTheScreen();

  await openLink('nutrition-profile');
  await fireEvent.changeText(await screen.findByLabelText(/^Height/), '181');
  await pressAndroidBack();
  await tap('Keep editing');
  expect(screen.getByLabelText(/^Height/)).toHaveDisplayValue('181');
  await pressAndroidBack();
  await tap('Discard');

  await tap('Progress');
  await tap(/^Add/);
  const weight = await screen.findByLabelText('Weight (kg)');
  await fireEvent.changeText(weight, '70');
  // A dialog has a window of its own, which is told of Back in place of the app.
  const [dialog] = screen.container.queryAll(({ type }) => type === 'Modal');
  await fireEvent(dialog, 'requestClose');
  await tap('Keep editing');
  expect(weight).toHaveDisplayValue('70');
});
