import type { Topic } from '../domain/topic';
import { Bank, Cutlery, GraduationCap, Leaf, Presentation, Sofa, TaskList } from './icons';
import type { TonedIcon } from './IconTile';

export const TOPIC_APPEARANCE: Record<Topic, TonedIcon> = {
  tidy: { icon: Sofa, tone: 'violet' },
  cook: { icon: Cutlery, tone: 'orange' },
  whiteboard: { icon: Presentation, tone: 'blue' },
  plant: { icon: Leaf, tone: 'success' },
  homework: { icon: GraduationCap, tone: 'warning' },
  place: { icon: Bank, tone: 'pink' },
  other: { icon: TaskList, tone: 'neutral' },
};
