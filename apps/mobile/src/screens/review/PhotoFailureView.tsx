import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Refresh } from '../../components/icons';
import { Screen, ScreenFooter } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { PhotoFailure } from './reviewPhotoStore';

type PhotoFailureViewProps = {
  failure: PhotoFailure;
  onBack: () => void;
  onRetry: () => void;
  onRetake: () => void;
};

/** Replaces Review when the photo could not be re-encoded. */
export function PhotoFailureView({
  failure,
  onBack,
  onRetry,
  onRetake,
}: PhotoFailureViewProps): ReactNode {
  const { t } = useTranslation();
  const canRetry = failure === 'diskFull';
  return (
    <Screen>
      <TitleBar title={t('review.photo')} onBack={onBack} />
      <EmptyState
        face="error"
        title={t(`failures.titles.${failure}`)}
        message={t(`failures.${failure}Advice`)}
      />
      <ScreenFooter actionKey="photoFailure">
        {canRetry && <Button icon={Refresh} label={t('common.retry')} onPress={onRetry} />}
        <Button
          variant={canRetry ? 'secondary' : 'primary'}
          label={t('review.retake')}
          onPress={onRetake}
        />
      </ScreenFooter>
    </Screen>
  );
}
