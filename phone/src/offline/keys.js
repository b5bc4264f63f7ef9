import { folderOf } from '@fueltoll/core';

/** For what belongs to no account. */
export const deviceKey = (name) => `device/${name}`;

/** For what one account keeps on this device without syncing it. It is erased with the account's data. */
export const accountKey = (userId, name) => `${folderOf(userId)}own/${name}`;
