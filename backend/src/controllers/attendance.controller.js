import { utcDay } from '@doubles/rules';
import {
  changeAttendance,
  readAttendance,
  saveAttendance,
} from '../services/attendance.service.js';
import { readMatchups, setRound } from '../services/matchups/rounds.service.js';
import { sendData } from '../utils/sendData.js';

export async function show(req, res) {
  sendData(res, await readAttendance(req.access.scorebook, req.params.date));
}

export async function save(req, res) {
  sendData(res, await saveAttendance(req.access, req.params.date, req.input));
}

export async function change(req, res) {
  sendData(res, await changeAttendance(req.access, req.params.date, req.input));
}

export async function round(req, res) {
  sendData(res, await setRound(req.access, req.params.date, req.input));
}

export async function matchups(req, res) {
  sendData(res, await readMatchups(req.access.scorebook, req.input.date ?? utcDay(Date.now())));
}
