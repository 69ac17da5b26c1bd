import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Refresh } from '../../components/icons';

export function ReadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      face="error"
      title={t('recovery.readFailedTitle')}
      message={t('recovery.readFailedMessage')}
    >
      <Button icon={Refresh} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
