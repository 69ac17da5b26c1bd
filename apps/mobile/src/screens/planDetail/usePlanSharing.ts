import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plan';
import { useSystemActions } from '../common/useSystemActions';
import { formatChecklist } from './formatChecklist';

/** Returns a function that opens the share sheet. The checklist's labels are in the plan's language. */
export function usePlanSharing(plan: Plan): () => void {
  const { i18n } = useTranslation();
  const { shareText } = useSystemActions();
  return () =>
    shareText({ title: plan.title, message: formatChecklist(plan, i18n.getFixedT(plan.language)) });
}
