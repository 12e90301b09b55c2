import type { OpenNeed } from '@coached/domain/dashboard/needs';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useBestWords } from '../../achievements/use-best-words.ts';
import type { Go } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useDates } from '../../time/use-dates.ts';
import { useClientWords } from '../use-clients.ts';

export const NEED_LOOKS = {
  message: { icon: MessageCircle, tone: 'accent', action: 'reply' },
  formVideo: { icon: Video, tone: 'accent', action: 'review' },
  checkIn: { icon: ClipboardCheck, tone: 'accent', action: 'review' },
  missed: { icon: TriangleAlert, tone: 'red', action: 'message' },
  falling: { icon: TrendingDown, tone: 'red', action: 'message' },
  noPlan: { icon: CalendarX, tone: 'neutral', action: 'assign' },
  planEnding: { icon: CalendarClock, tone: 'neutral', action: 'assign' },
  stalled: { icon: Dumbbell, tone: 'neutral', action: 'review' },
  best: { icon: Trophy, tone: 'gold', action: 'praise' },
} as const;

interface NeedWords {
  reason: string;
  detail: string;
  /** Where its action leads. */
  to: Parameters<Go['to']>;
}

export function useNeedWords({ client, need }: OpenNeed<DashboardClient>): NeedWords {
  const { t } = useTranslation();
  const dates = useDates();
  const bests = useBestWords();
  const { lastWorkout: when, week: joined } = useClientWords()(client);
  const { id: clientId, today } = client;
  const chat: NeedWords['to'] = ['Client', { clientId, section: 'chat' }];
  switch (need.kind) {
    case 'message':
    case 'formVideo':
      return {
        reason: t(`dashboard.needs.${need.kind}`),
        detail: facts(dates.ago(need.date, today), need.text),
        to: chat,
      };
    case 'checkIn':
      return {
        reason: t('dashboard.needs.checkIn'),
        detail: facts(need.title, dates.ago(need.date, today)),
        to: ['CheckInAnswer', { clientId, answerId: need.answerId }],
      };
    case 'missed':
      return {
        reason: t('dashboard.needs.missed', need),
        detail: when
          ? t('dashboard.needs.lastWorkout', { when })
          : t('dashboard.needs.neverTrained'),
        to: chat,
      };
    case 'falling':
      return {
        reason: t('dashboard.needs.falling'),
        detail: t('dashboard.needs.fell', need),
        to: chat,
      };
    case 'noPlan':
      return {
        reason: t('dashboard.needs.noPlan'),
        detail: need.endedOn
          ? t('dashboard.needs.planEnded', { date: dates.day(need.endedOn, 'short') })
          : joined,
        to: ['Assign', { to: clientId }],
      };
    case 'planEnding':
      return {
        reason:
          need.date === today
            ? t('dashboard.needs.planEndingToday')
            : t('dashboard.needs.planEnding', { weekday: dates.day(need.date, 'weekday') }),
        detail: t('dashboard.needs.nothingAfter'),
        to: ['Assign', { to: clientId, after: need.date }],
      };
    case 'stalled':
      return {
        reason: t('dashboard.needs.stalled'),
        detail: t('dashboard.needs.short', need),
        to: ['Exercise', { clientId, exerciseId: need.exerciseId }],
      };
    case 'best':
      return {
        reason: t('dashboard.needs.best', { count: need.count }),
        detail: facts(need.newest.name, bests.value(need.newest.kind, need.newest.value)),
        to: ['WorkoutLog', { clientId, logId: need.newest.workoutLogId }],
      };
  }
}
