import { type InferType } from 'yup';
import * as field from '../fields';
import { REVIEW_STATES, type PaymentReview } from '../types/cash';
import type { Page } from '../types/http';
import { pageQuery, reason, reasonSchema, reference } from './common';
import { paymentSchema } from './payments';
import { ADMINISTRATOR, created, json, STAFF, type RouteTable } from './route';

export const reviewSchema = paymentSchema.shape({ id: reference, reason });

export type ReviewInput = InferType<typeof reviewSchema>;

export const REVIEW_ROUTES = {
  'GET /payment-reviews': {
    audience: STAFF,
    query: pageQuery.shape({ state: field.choice(REVIEW_STATES) }),
    answer: json<Page<PaymentReview>>('items'),
  },
  'POST /payment-reviews': {
    audience: [...STAFF, 'formerAgent'],
    body: reviewSchema,
    answer: created<PaymentReview>('id'),
  },
  'POST /payment-reviews/:id/accept': {
    audience: ADMINISTRATOR,
    answer: json<PaymentReview>('id'),
  },
  'POST /payment-reviews/:id/reject': {
    audience: ADMINISTRATOR,
    body: reasonSchema,
    answer: json<PaymentReview>('id'),
  },
} as const satisfies RouteTable;
