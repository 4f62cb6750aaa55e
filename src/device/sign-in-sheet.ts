import type { AuthConfig, SignInGrant } from '@fernleaf/contract';

export type SheetResult =
  | { outcome: 'granted'; grant: SignInGrant }
  | { outcome: 'closed' }
  | { outcome: 'refused'; reason: string };

export interface SignInSheet {
  /** Rejects when the phone has no browser to show the sheet in. */
  open(config: AuthConfig): Promise<SheetResult>;
}
