import { randomUUID } from 'node:crypto';
import * as routes from '@coached/domain/nutrition/routes';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import {
  accountRows,
  diaryRows,
  nutritionProfileOf,
  ownTemplate,
} from '../../../harness/nutrition.ts';
import { type AccessCase, COACHES, SIGNED_IN, writeCase } from '../case.ts';

export const cases: AccessCase[] = [
  { route: routes.searchFoods, allowed: SIGNED_IN, input: () => ({ query: 'egg' }) },
  { route: routes.listRecipes, allowed: SIGNED_IN, input: () => ({}) },
  { route: routes.listAllergies, allowed: COACHES, input: () => ({}) },
  {
    route: routes.assignMealPlan,
    allowed: ['owner', 'coach'],
    input: async (cast, caller) => ({
      templateId: await ownTemplate(cast.server, cast[caller === 'nobody' ? 'coach' : caller]),
      planId: randomUUID(),
      clientIds: [cast.owner.userId],
      startDate: cast.owner.today(),
    }),
  },
  writeCase('create nutritionProfiles', ['owner', 'coach'], ({ owner }) => [
    owner.scope,
    createRow('nutritionProfiles', nutritionProfileOf(owner)),
  ]),
  writeCase('edit nutritionProfiles', ['owner', 'coach'], ({ owner }) => [
    owner.scope,
    editRow('nutritionProfiles', owner.userId, { diet: 'vegan' }),
  ]),
  writeCase('edit recipes', ['coach'], ({ coach }) => [
    coach.account,
    editRow('recipes', 'a', { servings: 3 }),
  ]),
  writeCase('edit mealTemplates', ['coach'], ({ coach }) => [
    coach.account,
    editRow('mealTemplates', 'a', { diet: 'vegan' }),
  ]),
  ...Object.keys(accountRows('a')).flatMap((entity) => [
    writeCase(`create ${entity}`, ['owner'], ({ owner }) => [
      owner.account,
      createRow(entity, accountRows('a')[entity]),
    ]),
    writeCase(`delete ${entity}`, ['owner'], ({ owner }) => [
      owner.account,
      deleteRow(entity, 'a'),
    ]),
  ]),
  ...Object.keys(diaryRows('a')).flatMap((entity) => [
    writeCase(`create ${entity}`, ['owner'], ({ owner }) => [
      owner.scope,
      createRow(entity, diaryRows('a')[entity]),
    ]),
    writeCase(`delete ${entity}`, ['owner'], ({ owner }) => [owner.scope, deleteRow(entity, 'a')]),
  ]),
];
