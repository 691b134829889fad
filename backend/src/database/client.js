import mongoose from 'mongoose';
import { OperatorError } from '../config/operatorError.js';

async function connect(uri) {
  try {
    return await mongoose.mongo.MongoClient.connect(uri, {
      serverSelectionTimeoutMS: 10_000,
      writeConcern: { w: 'majority' },
    });
  } catch (error) {
    throw new OperatorError(
      `The database cannot be reached (${error.message}). Check MONGODB_URI.`,
    );
  }
}

/** A connection apart from the app's own, which runs no migrations. */
export async function plainClient(uri) {
  const client = await connect(uri);
  const { setName, msg } = await client.db().command({ hello: 1 });
  if (setName || msg === 'isdbgrid') return client;
  await client.close();
  throw new OperatorError('MONGODB_URI must name a replica set, because saves use transactions.');
}
