export const name = '002-coaching';

export async function up({ context: db }) {
  await db
    .collection('coachMessages')
    .createIndexes([
      { key: { userId: 1, groupId: 1, createdAt: -1, _id: -1 } },
      { key: { groupId: 1 } },
    ]);
  await db
    .collection('videoReviews')
    .createIndexes([
      { key: { userId: 1, createdAt: -1 } },
      { key: { queuedAt: 1 }, partialFilterExpression: { status: 'analysing' } },
    ]);
}
