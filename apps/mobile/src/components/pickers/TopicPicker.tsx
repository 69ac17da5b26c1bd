import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TOPIC_HINTS, type TopicHint } from '../../domain/topic';
import { ChipRow } from '../ChipRow';
import { Sparks } from '../icons';
import { TOPIC_APPEARANCE } from '../topicAppearance';
import type { PickerProps } from './pickerProps';

export function TopicPicker({ value, onChange }: PickerProps<TopicHint>): ReactNode {
  const { t } = useTranslation();
  const options = TOPIC_HINTS.map((topicHint) => ({
    value: topicHint,
    label: t(`topics.${topicHint}`),
    icon: topicHint === 'auto' ? Sparks : TOPIC_APPEARANCE[topicHint].icon,
  }));
  return <ChipRow label={t('capture.topic')} options={options} value={value} onChange={onChange} />;
}
