export const name = '003-history';

export async function up({ context: db }) {
  await db.collection('imports').createIndex({ groupId: 1, firstOrder: -1 });
  await db.collection('groups').createIndex({ createdBy: 1, clientId: 1 });
  await db.collection('coachMessages').createIndex({ userId: 1, clientId: 1 });
}
