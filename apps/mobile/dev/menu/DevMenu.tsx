import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertBanner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ChipRow } from '../../src/components/ChipRow';
import { useOverlay } from '../../src/components/overlay/OverlayProvider';
import { Sheet } from '../../src/components/overlay/Sheet';
import type { PickerProps } from '../../src/components/pickers/pickerProps';
import { SectionLabel } from '../../src/components/SectionLabel';
import { useExclusiveAction } from '../../src/hooks/useExclusiveAction';
import { spacing } from '../../src/theme/layout';
import { CAMERA_MODES, type CameraMode, useCameraMode } from '../devCamera';
import {
  fetchGenerationSettings,
  GENERATION_MODES,
  type GenerationSettings,
  putGenerationMode,
} from '../devServer';
import type { DevServices } from '../devServices';
import { BILLING_MODES, type BillingMode } from '../fakeBilling';
import { resetApp, seedSamplePlans } from './devActions';

export type DevMenuProps = { services: DevServices; onRestart: () => void };

export function DevMenu({ services, onRestart }: DevMenuProps): ReactNode {
  const { closeOverlay } = useOverlay();
  const { isRunning, runExclusively } = useExclusiveAction();
  const cameraMode = useCameraMode();
  const [billingMode, setBillingMode] = useState(services.billing.getMode);
  const [generation, setGeneration] = useState<GenerationSettings>();
  const [error, setError] = useState<Error>();

  useEffect(() => {
    fetchGenerationSettings().then(setGeneration, setError);
  }, []);

  function changeBillingMode(mode: BillingMode): void {
    services.billing.setMode(mode);
    setBillingMode(mode);
  }

  function changeCameraMode(mode: CameraMode): void {
    useCameraMode.setState(mode);
    onRestart();
  }

  function runAndRestart(action: (services: DevServices) => Promise<void>): void {
    runExclusively(() => action(services).then(closeOverlay, setError).then(onRestart));
  }

  return (
    <Sheet title="Dev menu">
      {error && <AlertBanner tone="danger" message={error.message} />}
      {generation && (
        <ModePicker
          label="Generation"
          modes={GENERATION_MODES}
          value={generation.mode}
          onChange={(mode) => void putGenerationMode(mode).then(setGeneration, setError)}
        />
      )}
      <ModePicker
        label="Billing"
        modes={BILLING_MODES}
        value={billingMode}
        onChange={changeBillingMode}
      />
      <ModePicker
        label="Camera"
        modes={CAMERA_MODES}
        value={cameraMode}
        onChange={changeCameraMode}
      />
      <SectionLabel>Data</SectionLabel>
      <Button
        size="small"
        label="Seed sample plans"
        isBusy={isRunning}
        onPress={() => runAndRestart(seedSamplePlans)}
      />
      <Button
        size="small"
        variant="danger"
        label="Reset app"
        onPress={() => runAndRestart(resetApp)}
      />
    </Sheet>
  );
}

function ModePicker<Mode extends string>({
  label,
  modes,
  ...props
}: PickerProps<Mode> & { label: string; modes: readonly Mode[] }): ReactNode {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.chips}>
        <ChipRow
          label={label}
          options={modes.map((mode) => ({ value: mode, label: mode }))}
          {...props}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -spacing.gutter } });
