import { screens, tabs } from '@coached/app/src/navigation/screens.ts';
import { expect, test } from '@jest/globals';
import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { difference, mapValues } from 'es-toolkit';
import { type Visit, visitsIn } from '../harness/visits.ts';
import { launch, openLink, tap, world } from './phone.tsx';

const VISITS = visitsIn(world);

async function pay([path, shows, ...taps]: Visit) {
  await openLink(path);
  for (const name of taps) await tap(name);
  await screen.findAllByText(shows);
}

test('every screen has a visit', () => {
  const paths = mapValues({ ...tabs, ...screens }, ({ path }) => path);
  const visited = Object.values(VISITS)
    .flat()
    .map(([path]) => getStateFromPath(path, { screens: paths })?.routes[0].name);
  expect(difference(Object.keys(paths), visited)).toEqual([]);
});

test.each(Object.entries(VISITS))("the %s's screens show their rows", async (person, visits) => {
  await launch(person);
  for (const visit of visits) {
    await pay(visit).catch((cause) => {
      throw new Error(`The visit to ${visit[0]} failed`, { cause });
    });
  }
});
