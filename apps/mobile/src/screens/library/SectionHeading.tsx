import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Bookmark } from '../../components/icons';
import { IconTile, type TonedIcon } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TOPIC_APPEARANCE } from '../../components/topicAppearance';
import type { Topic } from '../../domain/topic';
import { spacing } from '../../theme/layout';

const DRAFTS_ICON: TonedIcon = { icon: Bookmark, tone: 'accent' };

export function SectionHeading({
  section,
  recordCount,
}: {
  section: Topic | 'drafts';
  recordCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const title = section === 'drafts' ? t('library.drafts') : t(`topics.${section}`);
  return (
    <View accessible role="heading" aria-label={`${title}, ${recordCount}`} style={styles.heading}>
      <IconTile {...(section === 'drafts' ? DRAFTS_ICON : TOPIC_APPEARANCE[section])} />
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="heading" color="textMuted">
        {recordCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flexShrink: 1 },
});
