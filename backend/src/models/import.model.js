import { defineModel, nullable, required } from './define.js';

// Kept after an undo, so that a late repeat of its request does not bring the matches back.
export const Import = defineModel('Import', 'imports', {
  groupId: required(String),
  clientId: String,
  fileName: String,
  importedBy: required(String),
  createdAt: { type: Date, default: Date.now },
  undoneAt: nullable(Date),
  // Its matches have this `order` and the ones after it.
  firstOrder: required(Number),
  added: required(Number),
  alreadyThere: required(Number),
  firstDay: nullable(String),
  lastDay: nullable(String),
  guestIds: [String],
  problems: Object,
  // Who each name in the file was, as `[digest, playerId]`. A digest keeps no name behind.
  people: Object,
});
