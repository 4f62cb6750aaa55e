import type { PushRegistration, SettingsChange, Student } from '@fernleaf/contract';

import type { Api } from './http';
import type { Resource } from './resource';

export const me: Resource<Student> = { path: '/me' };

export async function saveSettings(api: Api, change: SettingsChange): Promise<Student> {
  return (await api<Student>({ method: 'PATCH', path: '/me/settings', body: change })).data;
}

export async function registerPushToken(api: Api, registration: PushRegistration): Promise<void> {
  await api({ method: 'POST', path: '/me/push-tokens', body: registration });
}
