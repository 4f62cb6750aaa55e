import type { SecureStorage } from '@/device/storage';
import { createTurns } from '@/lib/async';
import type { Tokens } from '@fernleaf/contract';

const SIGN_IN = 'fernleaf.1.sign-in';
const ENDED = 'fernleaf.1.ended';

export interface SignIn extends Tokens {
  studentId: string;
  /** When the tokens were issued, by this phone's clock. */
  issuedAt: number;
}

export interface Keychain {
  read(): Promise<SignIn | null>;
  save(signIn: SignIn): Promise<void>;
  /** Forgets the sign-in but for its refresh token, with which the server is still to be told. */
  end(): Promise<void>;
  listEnded(): Promise<string[]>;
  forgetEnded(refreshToken: string): Promise<void>;
}

export function createKeychain(secure: SecureStorage): Keychain {
  const inTurn = createTurns();
  const read = async (): Promise<SignIn | null> =>
    JSON.parse((await secure.read(SIGN_IN)) ?? 'null');
  const listEnded = async (): Promise<string[]> => JSON.parse((await secure.read(ENDED)) ?? '[]');

  return {
    read,
    listEnded,
    save: signIn => inTurn(() => secure.write(SIGN_IN, JSON.stringify(signIn))),
    end: () =>
      inTurn(async () => {
        const signIn = await read();
        if (!signIn) return;
        await secure.remove(SIGN_IN);
        await secure.write(ENDED, JSON.stringify([...(await listEnded()), signIn.refreshToken]));
      }),
    forgetEnded: refreshToken =>
      inTurn(async () => {
        const others = (await listEnded()).filter(token => token !== refreshToken);
        await secure.write(ENDED, JSON.stringify(others));
      }),
  };
}
