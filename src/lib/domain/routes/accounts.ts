import { object } from 'yup';
import * as field from '../fields';
import type { CodeDelivery, SignIn } from '../types/accounts';
import { name, newPassword, REQUIRED } from './common';
import { accepted, json, NO_CONTENT, STAFF, type RouteTable } from './route';

const email = field.email.defined(REQUIRED);
const code = field.code.defined(REQUIRED);
const password = field.text.required(REQUIRED);

export const signUpSchema = object({ email, password: newPassword });

export const verifySchema = object({ email, code, password: field.newPassword });

export const adminLoginSchema = object({ email, password });

export const agentLoginSchema = object({
  username: name,
  password,
  company_code: field.text.nullable(),
});

export const forgotSchema = object({ email });

export const resetSchema = object({ email, code, password: newPassword });

export const changePasswordSchema = object({ current_password: password, password: newPassword });

export const ACCOUNT_ROUTES = {
  'POST /auth/admin/signup': {
    audience: 'everyone',
    body: signUpSchema,
    answer: accepted<CodeDelivery>('delivery'),
  },
  'POST /auth/admin/verify': {
    audience: 'everyone',
    body: verifySchema,
    answer: json<SignIn>('token'),
  },
  'POST /auth/admin/login': {
    audience: 'everyone',
    body: adminLoginSchema,
    answer: json<SignIn>('token'),
  },
  'POST /auth/admin/forgot': {
    audience: 'everyone',
    body: forgotSchema,
    answer: accepted<CodeDelivery>('delivery'),
  },
  'POST /auth/admin/reset': {
    audience: 'everyone',
    body: resetSchema,
    answer: json<SignIn>('token'),
  },
  'POST /auth/agent/login': {
    audience: 'everyone',
    body: agentLoginSchema,
    answer: json<SignIn>('token'),
  },
  'POST /auth/password': {
    audience: [...STAFF, 'newAdministrator'],
    body: changePasswordSchema,
    answer: NO_CONTENT,
  },
  'POST /auth/logout': {
    audience: [...STAFF, 'newAdministrator', 'formerAgent'],
    answer: NO_CONTENT,
  },
} as const satisfies RouteTable;
