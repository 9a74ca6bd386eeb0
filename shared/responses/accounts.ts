import type { NoteFamily, Role } from '../enums';
import type { AxisScores, ScentCode } from '../taste';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface AccessClaims {
  /** The member's id. */
  sub: string;
  /** The sign-in's id. */
  sid: string;
  role: Role;
  iat: number;
  exp: number;
}

export interface TestResult {
  scentCode: ScentCode;
  axisScores: AxisScores;
  topFamilies: NoteFamily[];
}

export type OptionalTestResult = TestResult | Record<keyof TestResult, null>;

export type Account = OptionalTestResult & {
  id: string;
  email: string;
  nickname: string | null;
  avatarUrl: string | null;
  role: Role;
  createdAt: string;
};

export interface DeletionPreview {
  shelved: number;
  follows: number;
  reviews: number;
  comments: number;
  purgeBy: string;
}

export interface DeletionStatus {
  /** `pending`: recorded for good, and the server is still trying to erase. */
  state: 'pending' | 'erased' | 'purged';
  purgeBy: string;
}

export interface DeletionReceipt extends DeletionStatus {
  receiptKey: string;
}
