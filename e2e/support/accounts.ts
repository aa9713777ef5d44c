import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { components } from '../../src/api/schema';
import { API_URL } from './addresses.ts';

type Session = components['schemas']['SessionDto'];

export interface Account extends Session {
  /** Calls the API as this rider, and returns the JSON body. Rejects on an error status. */
  request: <Result>(method: string, path: string, body?: object) => Promise<Result>;
}

export function createEmail(): string {
  return `rider-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  const { text } = await callApi<{ text: string }>('GET', `/dev/mail?to=${email}`);
  return /\d{6}/.exec(text)?.[0] ?? '';
}

export function createAccount(displayName = 'Test Rider'): Promise<Account> {
  return redeemNewCode('/v1/auth/accounts', { email: createEmail(), displayName });
}

/** Signs in to an existing account, such as a seeded one. */
export function signInAs(email: string): Promise<Account> {
  return redeemNewCode('/v1/auth/sessions', { email });
}

/** Makes the app start signed in. Call it before `openApp`. */
export async function storeSession(page: Page, { token, user }: Session): Promise<void> {
  await page.addInitScript(
    (session) => {
      if (localStorage.getItem('session:v1')) return;
      localStorage.setItem('session:v1', JSON.stringify({ user: session.user }));
      localStorage.setItem('fake-keychain:v1', JSON.stringify(session.token));
    },
    { token, user },
  );
}

/** Fills in the open sign-in screen up to and including the code. */
export async function submitEmailAndCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
}

async function redeemNewCode(
  path: string,
  fields: { email: string; displayName?: string },
): Promise<Account> {
  await callApi('POST', '/v1/auth/codes', { email: fields.email });
  const code = await readSignInCode(fields.email);
  const session = await callApi<Session>('POST', path, { ...fields, code });
  return { ...session, request: (method, url, body) => callApi(method, url, body, session.token) };
}

async function callApi<Result>(
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}
