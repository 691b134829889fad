import { setTimeout as pause } from 'node:timers/promises';
import mongoose from 'mongoose';
import { OperatorError } from '../config/operatorError.js';
import { REPLICA_SET } from './mongodProcess.js';

const USER = 'doubles';
const PATIENCE_MS = 60_000;

export const embeddedUri = ({ port, password }) =>
  `mongodb://${USER}:${password}@127.0.0.1:${port}/doubles?authSource=admin&directConnection=true`;

/** Makes this mongod the set's only member, on first use and after its port has changed. */
async function claimSet(client, host) {
  const admin = client.db('admin');
  const members = [{ _id: 0, host }];
  const config = await client.db('local').collection('system.replset').findOne();
  if (!config) await admin.command({ replSetInitiate: { _id: REPLICA_SET, members } });
  else if (config.members[0].host !== host) {
    await admin.command({ replSetReconfig: { ...config, members }, force: true });
  }
}

async function becomePrimary(client, host) {
  const deadline = Date.now() + PATIENCE_MS;
  let refusal;
  while (!(await client.db('admin').command({ hello: 1 })).isWritablePrimary) {
    if (Date.now() > deadline) {
      throw new OperatorError(`The database did not become ready. ${refusal?.message ?? ''}`);
    }
    // mongod refuses this until it has read its stored configuration.
    await claimSet(client, host).catch((error) => (refusal = error));
    await pause(50);
  }
}

async function ensureUser(admin, password) {
  const { users } = await admin.command({ usersInfo: USER });
  const action = users.length > 0 ? 'updateUser' : 'createUser';
  await admin.command({ [action]: USER, pwd: password, roles: ['root'] });
}

/** Signs in with the set's key, which works before any user exists, so a cut-off start can be repeated. */
export async function prepareReplicaSet({ port, key, password }) {
  const host = `127.0.0.1:${port}`;
  const client = new mongoose.mongo.MongoClient(`mongodb://${host}`, {
    auth: { username: '__system', password: key },
    authSource: 'local',
    directConnection: true,
  });
  try {
    await becomePrimary(client, host);
    await ensureUser(client.db('admin'), password);
  } finally {
    await client.close();
  }
}
