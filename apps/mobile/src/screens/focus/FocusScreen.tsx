import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Check, Xmark } from '../../components/icons';
import type { Marker } from '../../components/photo/markers';
import { PinnedPhoto } from '../../components/photo/PinnedPhoto';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../components/Screen';
import { getProgress } from '../../domain/progress';
import { getStepNumber } from '../../domain/recipes';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlan } from '../../state/usePlan';
import { useRecordPhoto } from '../../state/useRecordPhoto';
import { radii, spacing } from '../../theme/layout';
import { FocusedStep } from './FocusedStep';
import { UpNext } from './UpNext';
import { useFocusQueue } from './useFocusQueue';

export function FocusScreen({ navigation, route }: RootScreenProps<'Focus'>): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const plan = usePlan(route.params.planId);
  const photo = useRecordPhoto(plan);
  const closeFocus = useCallback(() => navigation.goBack(), [navigation]);
  const { step, nextStep, finishStep, skipStep } = useFocusQueue(plan, closeFocus);
  useScreenAwake();
  if (!step) return null;

  const stepNumber = getStepNumber(plan, step);
  const markers: Marker[] = step.region
    ? [{ stepId: step.id, stepNumber, region: step.region, state: 'next' }]
    : [];

  return (
    <Screen>
      <ScreenHeader>
        <IconButton icon={Xmark} label={t('common.close')} onPress={closeFocus} />
        <ProgressBar progress={getProgress(plan)} />
      </ScreenHeader>
      <PinnedPhoto
        photo={photo}
        markers={markers}
        selectedStepId={step.id}
        style={[styles.photo, { height: isCompact ? '32%' : '44%' }]}
      />
      <ScreenBody key={step.id} contentContainerStyle={styles.body}>
        <FocusedStep topic={plan.topic} step={step} stepNumber={stepNumber} />
        <UpNext step={nextStep} />
      </ScreenBody>
      <ScreenFooter actionKey={step.id}>
        <ButtonRow
          secondary={
            <Button
              variant="secondary"
              label={t('common.skip')}
              isDisabled={!nextStep}
              onPress={skipStep}
            />
          }
          primary={<Button icon={Check} label={t('focus.done')} onPress={finishStep} />}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { marginHorizontal: spacing.gutter, borderRadius: radii.sheet },
  body: { justifyContent: 'space-between', paddingTop: spacing.gutter },
});
