// An entry of its own, for the server. The app never imports it, so its download does not grow.
export { ImportRefusal, gridRow } from './cells.js';
export { FORMULA_START, matchTable, standingsTables } from './exportTables.js';
export { IMPORT_LIMITS, IMPORT_TOO_LARGE, exportFileName } from './files.js';
export { findNearNames } from './nearNames.js';
export { planImport } from './plan.js';
export { readSheets } from './sheets.js';
