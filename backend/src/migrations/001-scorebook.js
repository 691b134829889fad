const unique = (key) => ({ key, unique: true });
const expiring = { key: { expiresAt: 1 }, expireAfterSeconds: 0 };

const INDEXES = {
  users: [unique({ email: 1 })],
  logins: [{ key: { userId: 1 } }, expiring],
  signInCodes: [expiring],
  quotas: [expiring],
  groups: [unique({ inviteCode: 1 })],
  memberships: [unique({ groupId: 1, playerId: 1 }), { key: { playerId: 1 } }],
  seasons: [{ key: { groupId: 1 } }],
  tournaments: [{ key: { groupId: 1 } }],
  matches: [
    unique({ groupId: 1, clientId: 1 }),
    unique({ groupId: 1, order: 1 }),
    { key: { groupId: 1, revision: 1 } },
    {
      key: { groupId: 1, deletedAt: -1 },
      partialFilterExpression: { deletedAt: { $type: 'date' } },
    },
  ],
  attendance: [unique({ groupId: 1, date: 1 })],
  sessionLogs: [{ key: { userId: 1, completedAt: -1 } }],
  analyticsEvents: [{ key: { userId: 1 } }],
};

export const name = '001-scorebook';

export async function up({ context: db }) {
  await Promise.all(
    Object.entries(INDEXES).map(([collection, indexes]) =>
      db.collection(collection).createIndexes(indexes),
    ),
  );
}
