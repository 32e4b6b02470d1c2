import { type Session, sessionSchema } from '@glowsmith/engine/store/responses';

import type { MailInbox } from './MailInbox';

async function postJson(url: string, body: object): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`POST ${url} gave ${response.status}: ${await response.text()}`);
  return response;
}

/** Signs in as a user does: requests a code, reads it from `inbox` and verifies it. */
export async function signIn(serverUrl: string, inbox: MailInbox, email: string): Promise<Session> {
  await postJson(`${serverUrl}/auth/code`, { email });
  const code = await inbox.waitForCode(email);
  const response = await postJson(`${serverUrl}/auth/verify`, { email, code });
  return sessionSchema.parse(await response.json());
}
