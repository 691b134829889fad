import { listPlayers } from '../../services/api/players';
import { groupQuery, groupQueryHook } from '../groupHooks';

export const playersQuery = groupQuery('players', listPlayers);
export const usePlayers = groupQueryHook(playersQuery);
