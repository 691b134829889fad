import { LRUCache } from 'lru-cache';

// After a write, every open app asks the same few questions.
const answers = new LRUCache({ max: 300 });

/** Works out the answer to a `question`, which is any JSON value, once for each revision. */
export async function cachedQuery({ group }, question, workOut) {
  const key = JSON.stringify([group._id, group.revision, question]);
  if (answers.has(key)) return answers.get(key);
  const answer = await workOut();
  answers.set(key, answer);
  return answer;
}
