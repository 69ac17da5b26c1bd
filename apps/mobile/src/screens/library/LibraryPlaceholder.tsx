import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Camera } from '../../components/icons';
import { Spinner } from '../../components/Spinner';
import type { StatusFilter } from '../../domain/library';
import { useRecordsStore } from '../../state/StoresProvider';
import { ReadFailure } from '../common/ReadFailure';

type LibraryPlaceholderProps = {
  filter: StatusFilter;
  query: string;
  onShowAll: () => void;
  onTakePhoto: () => void;
};

/** Says why the Library has no thumbnails to show, and what to do next. */
export function LibraryPlaceholder({
  filter,
  query,
  onShowAll,
  onTakePhoto,
}: LibraryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const loadStatus = useRecordsStore((state) => state.loadStatus);
  const loadRecords = useRecordsStore((state) => state.loadRecords);
  const isLibraryEmpty = useRecordsStore((state) => state.records.size === 0);

  if (loadStatus === 'loading') return <Spinner size="large" style={styles.spinner} />;
  if (loadStatus === 'failed') return <ReadFailure onRetry={() => void loadRecords()} />;

  const criterion = query === '' ? filter : 'search';
  if (isLibraryEmpty || criterion === 'all') {
    return (
      <EmptyState
        face="default"
        hasMascotCircle
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
      >
        <Button icon={Camera} label={t('library.takePhoto')} onPress={onTakePhoto} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      face="quiet"
      hasMascotCircle
      title={t(`library.noMatch.${criterion}.title`)}
      message={t(`library.noMatch.${criterion}.message`, { query })}
    >
      <Button variant="secondary" label={t('library.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
