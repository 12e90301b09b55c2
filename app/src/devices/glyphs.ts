import type { DataKind } from '@coached/domain/devices/batch';
import type { Connectable } from '@coached/domain/devices/connection';
import Activity from 'lucide-react-native/icons/activity';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Percent from 'lucide-react-native/icons/percent';
import Utensils from 'lucide-react-native/icons/utensils';
import Watch from 'lucide-react-native/icons/watch';
import Weight from 'lucide-react-native/icons/weight';
import type { Glyph } from '../ui/icon.tsx';

export const SOURCE_GLYPHS: Record<Connectable, Glyph> = {
  garmin: Watch,
  fitbit: Activity,
  withings: Weight,
  myfitnesspal: Utensils,
  appleHealth: HeartPulse,
  healthConnect: HeartPulse,
};

export const KIND_GLYPHS: Record<DataKind, Glyph> = {
  workouts: Dumbbell,
  steps: Footprints,
  sleep: Moon,
  nutrition: Utensils,
  weight: Weight,
  bodyFat: Percent,
};
