import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Thumbnail } from '../../components/photo/Thumbnail';
import { Text } from '../../components/Text';
import type { Draft } from '../../domain/plan';
import { useRecordPhoto } from '../../state/useRecordPhoto';
import { spacing } from '../../theme/layout';
import { RecordButton } from './RecordButton';
import { SectionHeading } from './SectionHeading';
import { useDayLabel } from './useDayLabel';

export function DraftRow({ drafts }: { drafts: Draft[] }): ReactNode {
  return (
    <View>
      <SectionHeading section="drafts" recordCount={drafts.length} />
      <FlatList
        horizontal
        keyboardShouldPersistTaps="handled"
        data={drafts}
        keyExtractor={(draft) => draft.id}
        renderItem={({ item: draft }) => <DraftTile draft={draft} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.drafts}
      />
    </View>
  );
}

function DraftTile({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const photo = useRecordPhoto(draft);
  const day = useDayLabel(draft.createdAt);
  return (
    <RecordButton record={draft} label={t('library.draftLabel', { date: day })}>
      <Thumbnail uri={photo.uri} style={styles.thumbnail} />
      <Text variant="caption" color="textMuted">
        {day}
      </Text>
    </RecordButton>
  );
}

const styles = StyleSheet.create({
  drafts: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  thumbnail: { width: 96, height: 96, marginBottom: spacing.sm },
});
