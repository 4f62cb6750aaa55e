import type { SignInSheet } from '@/device/sign-in-sheet';
import type { AuthConfig, Student } from '@fernleaf/contract';

import { failureOf, isRefusal } from './api-error';
import { fetchAuthConfig, redeemGrant } from './auth.service';
import { withToken } from './credentials.service';
import type { Api } from './http';
import type { SignIn } from './keychain.service';
import { me } from './student.service';

export interface SignInProblem {
  problem:
    | 'offline'
    | 'timeout'
    | 'server'
    | 'closed'
    | 'refused'
    | 'no-browser'
    | 'not-a-student'
    | 'storage';
  /** In the institution's own words. */
  detail?: string;
}

export interface SignedIn {
  signIn: SignIn;
  student: Student;
  config: AuthConfig;
}

function problemOf(error: unknown): SignInProblem['problem'] {
  if (isRefusal(error, 403) && error.code === 'not-a-student') return 'not-a-student';
  if (isRefusal(error, 401)) return 'refused';
  const failure = failureOf(error);
  return failure === 'gone' ? 'server' : failure;
}

export async function signInAtInstitution(
  http: Api,
  sheet: SignInSheet
): Promise<SignedIn | SignInProblem> {
  try {
    const config = await fetchAuthConfig(http);
    const result = await sheet.open(config).catch(() => null);
    if (!result) return { problem: 'no-browser' };
    if (result.outcome === 'closed') return { problem: 'closed' };
    if (result.outcome === 'refused') return { problem: 'refused', detail: result.reason };

    const tokens = await redeemGrant(http, result.grant);
    const { data: student } = await http<Student>(
      withToken({ method: 'GET', path: me.path }, tokens.accessToken)
    );
    return { signIn: { ...tokens, studentId: student.id, issuedAt: Date.now() }, student, config };
  } catch (error) {
    return { problem: problemOf(error) };
  }
}
