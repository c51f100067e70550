import part1 from '../../../assets/schedules/kv/part1.json';
import part2 from '../../../assets/schedules/kv/part2.json';
import part3 from '../../../assets/schedules/kv/part3.json';
import part4 from '../../../assets/schedules/kv/part4.json';
import part5 from '../../../assets/schedules/kv/part5.json';
import part6 from '../../../assets/schedules/kv/part6.json';
import part7 from '../../../assets/schedules/kv/part7.json';
import part8 from '../../../assets/schedules/kv/part8.json';
import part9 from '../../../assets/schedules/kv/part9.json';
import type { ScheduleText } from './scheduleText';

export const KV_TEXTS: ScheduleText[] = [
  ...part1,
  ...part2,
  ...part3,
  ...part4,
  ...part5,
  ...part6,
  ...part7,
  ...part8,
  ...part9,
];
