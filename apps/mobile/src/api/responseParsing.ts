import * as z from 'zod';

import { parseJson } from '../domain/parseJson';
import { type PlanContent, shortenTitle, type StepContent } from '../domain/plan';
import { normalizeRegion, regionSchema } from '../domain/region';
import { ApiError, type ApiFailure } from './apiError';
import type { ErrorCode } from './generated/types.gen';
import { zErrorResponse, zGeneratedPlan, zGeneratedStep, zPlanHeader } from './generated/zod.gen';

const MAX_STEP_COUNT = 30;

const FAILURE_BY_ERROR_CODE: Record<ErrorCode, ApiFailure> = {
  invalid_request: 'server',
  invalid_image: 'rejectedPhoto',
  payload_too_large: 'rejectedPhoto',
  rate_limited: 'rateLimited',
  model_error: 'server',
  unavailable: 'unavailable',
  model_timeout: 'timeout',
  internal_error: 'server',
};

// A long title, an invalid region and surplus steps break the contract, but the app repairs them
// instead of refusing the plan.
const titleSchema = z.string().transform(shortenTitle);
const stepSchema = zGeneratedStep.extend({
  region: regionSchema.transform(normalizeRegion).catch(null),
});
const headerSchema = zPlanHeader.extend({ title: titleSchema });
const planSchema = zGeneratedPlan.extend({
  title: titleSchema,
  steps: z.array(stepSchema).transform((steps) => steps.slice(0, MAX_STEP_COUNT)),
});

export function parseTitle(headerJson: string): string | undefined {
  return parseJson(headerSchema, headerJson)?.title;
}

export function parseStep(stepJson: string): StepContent | undefined {
  return parseJson(stepSchema, stepJson);
}

/** Throws `ApiError` unless `planJson` is a valid plan with at least one step. */
export function parsePlan(planJson: string): PlanContent {
  const plan = parseJson(planSchema, planJson);
  if (!plan) throw new ApiError('malformed');
  if (plan.steps.length === 0)
    throw new ApiError(plan.topic === 'other' ? 'unrecognisable' : 'noSteps');
  return plan;
}

/** A body that is not the contract's, such as a proxy's error page, counts as a server failure. */
export function parseError(errorJson: string): ApiError {
  const body = parseJson(zErrorResponse, errorJson);
  return new ApiError(body ? FAILURE_BY_ERROR_CODE[body.error.code] : 'server');
}
