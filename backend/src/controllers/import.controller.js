import { utcDay } from '@doubles/rules';
import { exportFileName } from '@doubles/rules/src/spreadsheet/index.js';
import { exportHistory } from '../services/import/export.service.js';
import { listImports, previewImport, runImport } from '../services/import/imports.service.js';
import { undoImport } from '../services/import/undo.service.js';
import { sendCreated, sendData } from '../utils/sendData.js';

/** Aborts when the caller hangs up, as the app does with a preview that a correction has outdated. */
function untilHangUp(res) {
  const controller = new AbortController();
  res.on('close', () => controller.abort());
  return controller.signal;
}

export async function list(req, res) {
  sendData(res, await listImports(req.access));
}

export async function create(req, res) {
  const file = { name: req.file.originalname, bytes: req.file.buffer };
  if (req.input.dryRun) {
    return sendData(res, await previewImport(req.access, file, req.input, untilHangUp(res)));
  }
  const { summary, created } = await runImport(req.access, file, req.input);
  return sendCreated(res, summary, created);
}

export async function undo(req, res) {
  await undoImport(req.access, req.params.importId);
  sendData(res);
}

export async function download(req, res) {
  const { format } = req.input;
  const bytes = await exportHistory(req.access, format, untilHangUp(res));
  res.attachment(exportFileName(req.access.scorebook.group.name, utcDay(Date.now()), format));
  res.send(bytes);
}
