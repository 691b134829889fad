import { createHmac, createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

/** Everything that is signed or hashed with the server's secret. */
export function buildKeyring(secret) {
  // A key object, because jsonwebtoken is many times slower with a string.
  const key = createSecretKey(Buffer.from(secret));
  return {
    /** Stands for an email address, a code or an IP address in the database. */
    digest: (...parts) =>
      createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url'),

    tokenFor: ({ _id, userId, expiresAt }) =>
      jwt.sign({ sub: userId, jti: _id, exp: Math.floor(expiresAt / 1000) }, key),

    /** `{ userId, loginId }`, or null for a token that is forged or expired. */
    readToken(token) {
      try {
        const { sub, jti } = jwt.verify(token, key, { algorithms: ['HS256'] });
        return sub && jti ? { userId: sub, loginId: jti } : null;
      } catch {
        return null;
      }
    },
  };
}
