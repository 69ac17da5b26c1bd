export const TOPICS = [
  'tidy',
  'cook',
  'whiteboard',
  'plant',
  'homework',
  'place',
  'other',
] as const;
export type Topic = (typeof TOPICS)[number];

export const TOPIC_HINTS = ['auto', ...TOPICS.filter((topic) => topic !== 'other')] as const;
export type TopicHint = (typeof TOPIC_HINTS)[number];
