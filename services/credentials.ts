import { jwtDecode } from 'jwt-decode';
import { SECOND } from '../shared/durations';
import type { AccessClaims, TokenPair } from '../shared/responses/accounts';
import type { TokenStore } from './device';

const EXPIRY_MARGIN = 30 * SECOND;

/** The member's tokens, in memory and in the keychain. A guest has none. */
export class Credentials {
  claims: AccessClaims | null;
  private clockError = 0;
  private saving = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly store: TokenStore,
    public tokens: TokenPair | null,
  ) {
    this.claims = tokens && jwtDecode<AccessClaims>(tokens.accessToken);
  }

  get expireSoon(): boolean {
    const serverTime = Date.now() - this.clockError;
    return this.claims !== null && this.claims.exp * SECOND - serverTime < EXPIRY_MARGIN;
  }

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Takes tokens that were issued just now, which also tells how wrong the device's clock is. */
  async adopt(tokens: TokenPair): Promise<void> {
    this.tokens = tokens;
    this.claims = jwtDecode<AccessClaims>(tokens.accessToken);
    this.clockError = Date.now() - this.claims.iat * SECOND;
    this.listeners.forEach(listener => listener());
    this.saving = this.store.write(tokens);
    await this.saving;
  }

  async erase(): Promise<void> {
    this.tokens = null;
    await Promise.allSettled([this.saving]);
    await this.store.clear();
  }
}
