import { request } from './client';
import { postOnce } from './lostReply';

/** A call under one group's address. Ids may come from a typed URL, so callers encode them. */
export const groupRequest = (method, groupId, path = '', options = undefined) =>
  request(method, `/groups/${groupId}${path}`, options);

export const listGroups = () => request('get', '/groups');
export const createGroup = (data) => postOnce('/groups', data);
export const previewInvitation = (code) => request('get', `/invites/${code}`);
export const joinGroup = (code) => request('post', '/groups/join', { data: { code } });

export const getGroup = (groupId) => groupRequest('get', groupId);
export const renameGroup = (groupId, data) => groupRequest('patch', groupId, '', { data });
export const deleteGroup = (groupId) => groupRequest('delete', groupId);
export const leaveGroup = (groupId) => groupRequest('post', groupId, '/leave');
export const rotateInviteCode = (groupId) => groupRequest('post', groupId, '/invite-code');
