import client from './client';

const answer = async (call) => (await call).data;

export const fetchSignInOptions = () => answer(client.get('/auth/options'));
export const requestLink = (email) => answer(client.post('/auth/email-link', { email }));
export const verifyLink = (token) => answer(client.post('/auth/email-link/verify', { token }));
export const verifyPassword = (typed) => answer(client.post('/auth/password', typed));
export const verifyGoogle = (idToken) => answer(client.post('/auth/google', { idToken }));
export const fetchDeletion = (userId) => answer(client.get(`/auth/deleted/${userId}`));

export const putPassword = (password) => client.put('/account/password', { password });
export const revokeSession = () => client.delete('/account/session');
export const revokeOtherSessions = () => client.delete('/account/other-sessions');
export const requestDeletion = () => client.delete('/account');
