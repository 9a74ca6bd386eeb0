import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError, signInRequired } from '../common/api-error';
import { OpenTo, type RequestWithCaller } from './access';
import { TokensService } from './tokens.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokensService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = this.reflector.getAllAndOverride(OpenTo, [
      context.getHandler(),
      context.getClass(),
    ]);
    const request = context.switchToHttp().getRequest<RequestWithCaller>();
    const { authorization } = request.headers;
    if (audience === 'anonymous' || (audience === 'guests' && !authorization)) {
      return true;
    }

    const accessToken = authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = accessToken && (await this.tokens.callerOf(accessToken));
    if (!caller) {
      throw signInRequired();
    }
    if (audience === 'moderators' && caller.role !== 'moderator') {
      throw new ApiError('forbidden', 'Only moderators can do this.');
    }
    if (audience === 'named' && !caller.hasNickname) {
      throw new ApiError('nickname_required', 'Choose a nickname first.');
    }
    request.caller = caller;
    return true;
  }
}
