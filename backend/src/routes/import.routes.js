import { exportInput, importOptionsInput } from '@doubles/rules/src/spreadsheet/schemas.js';
import * as imports from '../controllers/import.controller.js';
import { groupAdmin, groupMember } from '../middleware/guards.js';
import { readImport } from '../middleware/importUpload.js';
import { route } from './route.js';

const GROUP = '/groups/:groupId';

export default [
  route(`GET ${GROUP}/imports`, groupAdmin, imports.list),
  route(`POST ${GROUP}/imports`, groupAdmin, imports.create, {
    reader: readImport,
    body: importOptionsInput,
  }),
  route(`DELETE ${GROUP}/imports/:importId`, groupAdmin, imports.undo),
  route(`GET ${GROUP}/export`, groupMember, imports.download, { query: exportInput }),
];
