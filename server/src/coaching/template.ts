import type { Day } from '@coached/domain/time/day';
import type { Writer } from '../sync/writer.ts';

/** One of a coach's habits or check-in forms, ready to be copied to clients. */
export interface Template {
  title: string;
  give(writer: Writer, clientId: string, startDate: Day): Promise<void>;
}
