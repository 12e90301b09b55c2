import { beansAndLentils } from './beans-and-lentils.ts';
import { meat } from './meat.ts';
import { poultry } from './poultry.ts';
import { savouryBreakfasts } from './savoury-breakfasts.ts';
import { seafood } from './seafood.ts';
import { snacks } from './snacks.ts';
import { sweetBreakfasts } from './sweet-breakfasts.ts';
import { tofuAndTempeh } from './tofu-and-tempeh.ts';
import { vegetarian } from './vegetarian.ts';

export const recipes = [
  ...sweetBreakfasts,
  ...savouryBreakfasts,
  ...poultry,
  ...meat,
  ...seafood,
  ...vegetarian,
  ...tofuAndTempeh,
  ...beansAndLentils,
  ...snacks,
];
