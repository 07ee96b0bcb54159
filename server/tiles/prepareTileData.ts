export async function prepareTileData(_outputDirectory: string): Promise<void> {}
