import {
  readDay,
  readHeadToHead,
  readMeetings,
  readPlayerProfile,
  readStandings,
} from '../services/stats.service.js';
import { sendData } from '../utils/sendData.js';

export async function standings(req, res) {
  sendData(res, await readStandings(req.access.scorebook, req.input.seasonId));
}

export async function profile(req, res) {
  sendData(res, await readPlayerProfile(req.access.scorebook, req.params.playerId));
}

export async function headToHead(req, res) {
  sendData(res, await readHeadToHead(req.access.scorebook, req.input));
}

export async function meetings(req, res) {
  sendData(res, await readMeetings(req.access.scorebook, req.input));
}

export async function day(req, res) {
  sendData(res, await readDay(req.access.scorebook, req.params.date));
}
