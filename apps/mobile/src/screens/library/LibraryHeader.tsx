import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Search, Xmark } from '../../components/icons';
import { ScreenHeader } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Input } from '../../components/TextField';
import { radii, spacing } from '../../theme/layout';

type LibraryHeaderProps = {
  canSearch: boolean;
  query: string | null;
  onQueryChange: (query: string | null) => void;
};

export function LibraryHeader({ canSearch, query, onQueryChange }: LibraryHeaderProps): ReactNode {
  const { t } = useTranslation();

  if (query !== null) {
    return (
      <ScreenHeader>
        <Input
          role="searchbox"
          label={t('library.search')}
          placeholder={t('library.searchPlaceholder')}
          value={query}
          onChangeText={onQueryChange}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          style={styles.searchField}
        />
        <IconButton
          icon={Xmark}
          label={t('library.closeSearch')}
          onPress={() => onQueryChange(null)}
        />
      </ScreenHeader>
    );
  }

  return (
    <ScreenHeader>
      <Text role="heading" variant="display" style={styles.title}>
        {t('tabs.Library')}
      </Text>
      {canSearch && (
        <IconButton icon={Search} label={t('library.search')} onPress={() => onQueryChange('')} />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  searchField: { flex: 1, minWidth: 0, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
