import { utcDay } from '@doubles/rules';
import { readAttendance, readMatchups, saveAttendance } from '../services/attendance.service.js';
import { sendData } from '../utils/sendData.js';

export async function show(req, res) {
  sendData(res, await readAttendance(req.access.scorebook, req.params.date));
}

export async function save(req, res) {
  sendData(res, await saveAttendance(req.access, req.params.date, req.input));
}

export async function matchups(req, res) {
  sendData(res, await readMatchups(req.access.scorebook, req.input.date ?? utcDay(Date.now())));
}
