import type { TokenPair } from '../shared/responses/accounts';
import { ApiError, failedWith } from './apiError';
import type { Credentials } from './credentials';
import { PATHS } from './paths';
import type { ApiRequest, Transport } from './transport';

/** Calls the API as whoever is signed in, and keeps their tokens fresh. */
export class ApiClient {
  private refreshing: Promise<void> | null = null;
  private closed = false;

  constructor(
    private readonly transport: Transport,
    private readonly credentials: Credentials,
    private readonly onSignInRefused: () => void,
  ) {}

  get<Answer>(path: string, query?: object) {
    return this.request<Answer>({ method: 'GET', path, query });
  }

  download(path: string) {
    return this.request({ method: 'GET', path, isDownload: true });
  }

  getAsGuest<Answer>(path: string) {
    return this.send<Answer>({ method: 'GET', path });
  }

  post<Answer = void>(path: string, body?: object) {
    return this.request<Answer>({ method: 'POST', path, body });
  }

  put<Answer = void>(path: string, body?: object) {
    return this.request<Answer>({ method: 'PUT', path, body });
  }

  delete<Answer = void>(path: string, body?: object) {
    return this.request<Answer>({ method: 'DELETE', path, body });
  }

  /** From now on no answer reaches its caller, so a late one can write nothing back. */
  close(): void {
    this.closed = true;
  }

  private async request<Answer>(request: ApiRequest): Promise<Answer> {
    const { tokens, expireSoon } = this.credentials;
    if (!tokens) {
      return this.send(request);
    }
    if (!expireSoon) {
      try {
        return await this.send(request, tokens);
      } catch (error) {
        if (!failedWith(error, 'unauthorized')) {
          throw error;
        }
      }
    }
    await this.replace(tokens);
    return this.send(request, this.credentials.tokens);
  }

  /** However many requests found these tokens dead, they are exchanged once. */
  private async replace(dead: TokenPair): Promise<void> {
    if (this.credentials.tokens === dead) {
      this.refreshing ??= this.refresh(dead).finally(() => {
        this.refreshing = null;
      });
    }
    await this.refreshing;
  }

  private async refresh({ refreshToken }: TokenPair): Promise<void> {
    try {
      await this.credentials.adopt(
        await this.send({ method: 'POST', path: PATHS.auth.refresh, body: { refreshToken } }),
      );
    } catch (error) {
      if (failedWith(error, 'unauthorized')) {
        this.onSignInRefused();
      }
      throw error;
    }
  }

  private async send<Answer>(request: ApiRequest, tokens?: TokenPair | null): Promise<Answer> {
    const answer = await this.transport<Answer>(request, tokens?.accessToken);
    if (this.closed) {
      throw new ApiError('unauthorized');
    }
    return answer;
  }
}
