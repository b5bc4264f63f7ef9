import client from './client';

export const sendUsage = (counts) => client.post('/usage', { counts }, { anonymous: true });
