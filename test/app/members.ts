import { randomUUID } from 'node:crypto';

export const anAccount = (fields = {}) => ({
  id: randomUUID(),
  email: 'amber@scentiform.test',
  nickname: 'amber_hours',
  avatarUrl: null,
  role: 'member',
  createdAt: '2027-01-01T00:00:00.000Z',
  scentCode: null,
  axisScores: null,
  topFamilies: null,
  ...fields,
});

export const createProfile = account => ({
  ...account,
  followerCount: 0,
  followingCount: 0,
  reviewCount: 0,
  shelfCounts: { owned: 0, wishlist: 0, tried: 0 },
  followed: false,
});

/** Unsigned, since the app only reads the claims. */
export function tokensFor({ id, role }, issuedAt = Date.now()) {
  const iat = Math.floor(issuedAt / 1000);
  const claims = JSON.stringify({ sub: id, sid: randomUUID(), role, iat, exp: iat + 900 });
  return {
    accessToken: `e30.${Buffer.from(claims).toString('base64url')}.`,
    refreshToken: randomUUID(),
  };
}
