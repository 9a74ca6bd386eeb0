import { createParamDecorator } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import type { Role } from '../../../shared/enums';

/**
 * Who may call a route. Without this decorator, any signed-in member.
 * - `anonymous`: everyone, and a token is not read.
 * - `guests`: everyone, but a token that is sent must be valid.
 * - `named`: members who have a nickname.
 */
export const OpenTo = Reflector.createDecorator<'anonymous' | 'guests' | 'named' | 'moderators'>();

export interface Caller {
  id: string;
  signInId: string;
  role: Role;
  hasNickname: boolean;
}

export type RequestWithCaller = Request & { caller?: Caller };

const fromCaller = createParamDecorator<'id' | 'signInId'>(
  (field, context) =>
    context.switchToHttp().getRequest<RequestWithCaller>().caller?.[field] ?? null,
);

/** Null for a guest. */
export const CallerId = () => fromCaller('id');
export const SignInId = () => fromCaller('signInId');
