import part1 from '../../../assets/schedules/vv/part1.json';
import part2 from '../../../assets/schedules/vv/part2.json';
import part3 from '../../../assets/schedules/vv/part3.json';
import part4 from '../../../assets/schedules/vv/part4.json';
import part5 from '../../../assets/schedules/vv/part5.json';
import part6 from '../../../assets/schedules/vv/part6.json';
import part7 from '../../../assets/schedules/vv/part7.json';
import type { ScheduleText } from './scheduleText';

export const VV_TEXTS: ScheduleText[] = [
  ...part1,
  ...part2,
  ...part3,
  ...part4,
  ...part5,
  ...part6,
  ...part7,
];

export function findVvTitle(code: string): string | undefined {
  return VV_TEXTS.find(text => text.code === code)?.title;
}
