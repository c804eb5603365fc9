import { randomUUID } from 'expo-crypto';

export const newId = () => randomUUID();
export const newRecordStamp = () => ({ id: newId(), createdAt: new Date().toISOString() });
