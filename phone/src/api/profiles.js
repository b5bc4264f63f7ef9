import client from './client';

// Looking needs no account, so it is not tied to one.
export const searchProfiles = async (params, signal) =>
  (await client.get('/profiles', { params, signal, anonymous: true })).data.profiles;

export const fetchProfile = async (id) =>
  (await client.get(`/profiles/${encodeURIComponent(id)}`, { anonymous: true })).data.profile;

export const fetchSamples = async () => (await client.get('/account/samples')).data.samples;

export const putSample = (vehicleId, sample) => client.put(`/account/samples/${vehicleId}`, sample);

export const deleteSample = (vehicleId) => client.delete(`/account/samples/${vehicleId}`);
