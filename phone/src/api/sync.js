import client from './client';

export const postSync = async (request) => (await client.post('/sync', request)).data;
