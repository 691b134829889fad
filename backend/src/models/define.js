import mongoose from 'mongoose';

// Ids are stored as the strings that the API shows, so nothing has to convert them.
export const newId = () => new mongoose.Types.ObjectId().toHexString();

export const required = (type) => ({ type, required: true });
export const nullable = (type) => ({ type, default: null });

/** Collections and their indexes are made by migrations, never by a model. */
export const defineModel = (name, collection, fields) =>
  mongoose.model(
    name,
    new mongoose.Schema(
      { _id: { type: String, default: newId }, ...fields },
      { collection, versionKey: false, autoCreate: false, autoIndex: false, bufferCommands: false },
    ),
  );
