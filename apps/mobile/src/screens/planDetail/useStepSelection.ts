import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/ReducedMotionProvider';

type StepSelection = {
  selectedStepId: string | null;
  /** Selects a step, or returns to the overview when it is already selected. */
  toggleSelection: (stepId: string) => void;
  /** Selects a step and scrolls to its row. */
  revealStep: (stepId: string) => void;
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  selectedRowRef: RefObject<View | null>;
};

export function useStepSelection(isPlanCompleted: boolean): StepSelection {
  const animated = !useIsMotionReduced();
  const [selection, setSelection] = useState<{ stepId: string; shouldScroll: boolean } | null>(
    null,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRowRef = useRef<View>(null);

  // The row is measured after the render, because selecting it changes the height of other rows.
  useEffect(() => {
    if (!selection?.shouldScroll || !contentRef.current) return;
    selectedRowRef.current?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - spacing.sm, animated });
    });
  }, [animated, selection]);

  const toggleSelection = useCallback((stepId: string) => {
    setSelection((current) =>
      current?.stepId === stepId ? null : { stepId, shouldScroll: false },
    );
  }, []);

  const revealStep = useCallback(
    (stepId: string) => setSelection({ stepId, shouldScroll: true }),
    [],
  );

  // Completion, here or in Focus, returns to the overview and to the completion card at the top.
  useFocusEffect(
    useCallback(() => {
      if (!isPlanCompleted) return;
      setSelection(null);
      scrollViewRef.current?.scrollTo({ y: 0, animated });
    }, [animated, isPlanCompleted]),
  );

  return {
    selectedStepId: selection?.stepId ?? null,
    toggleSelection,
    revealStep,
    scrollViewRef,
    contentRef,
    selectedRowRef,
  };
}
