import type { Database } from '../database/connectDatabase';

export async function importGazetteer(_database: Database): Promise<void> {}
