import type { Step } from '../../domain/plan';
import type { Region } from '../../domain/region';

export type MarkerState = 'pending' | 'next' | 'done';

export type Marker = { stepId: string; stepNumber: number; region: Region; state: MarkerState };

/** Returns a marker for each step that has a region, numbered by its index in `steps`. */
export function getMarkers(steps: Step[]): Marker[] {
  const nextStep = steps.find((step) => !step.done);
  return steps.flatMap((step, index) => {
    if (!step.region) return [];
    const untickedState = step === nextStep ? 'next' : 'pending';
    return {
      stepId: step.id,
      stepNumber: index + 1,
      region: step.region,
      state: step.done ? 'done' : untickedState,
    };
  });
}

/** Where markers overlap, the earliest unticked step is on top. */
export function getMarkerZIndex(marker: Marker, markers: Marker[]): number {
  if (marker.state === 'done') return 0;
  return marker.state === 'next' ? markers.length + 1 : markers.length - markers.indexOf(marker);
}
