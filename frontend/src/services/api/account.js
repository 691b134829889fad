import { filePart } from '../device/filePart';
import { request } from './client';

export const requestSignInCode = (email) =>
  request('post', '/auth/request-code', { data: { email } });
export const verifySignInCode = (data) => request('post', '/auth/verify', { data });
export const revokeToken = (token) => request('post', '/auth/sign-out', { token });

export const getAccount = () => request('get', '/me');
export const changeAccount = (data) => request('patch', '/me', { data });
export const deleteAccount = () => request('delete', '/me');

export async function uploadPhoto(photo) {
  const data = new FormData();
  data.append('photo', await filePart(photo));
  const headers = { 'Content-Type': 'multipart/form-data' };
  return request('post', '/me/photo', { data, headers, timeout: 60_000 });
}

export const deletePhoto = () => request('delete', '/me/photo');
export const postEvent = (data) => request('post', '/events', { data });
