import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Refresh } from '../../components/icons';
import { Screen } from '../../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        face="error"
        title={t('recovery.crashTitle')}
        message={t('recovery.crashMessage')}
      >
        <Button icon={Refresh} label={t('recovery.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
