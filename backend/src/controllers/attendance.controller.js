import { utcDay } from '@doubles/rules';
import { readAttendance, readMatchups, saveAttendance } from '../services/attendance.service.js';
import { reply } from '../utils/reply.js';

export async function show(req, res) {
  reply(res, await readAttendance(req.access.book, req.params.date));
}

export async function save(req, res) {
  reply(res, await saveAttendance(req.access, req.params.date, req.input));
}

export async function matchups(req, res) {
  reply(res, await readMatchups(req.access.book, req.input.date ?? utcDay(Date.now())));
}
