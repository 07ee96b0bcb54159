import { runCommand } from './runCommand';
import { apiSettingsSchema, parseSettings } from './settings';
import { prepareTileData } from './tiles/prepareTileData';

runCommand(async () => {
  const settings = parseSettings(apiSettingsSchema.pick({ TILE_DATA_DIRECTORY: true }), process.env);
  await prepareTileData(settings.TILE_DATA_DIRECTORY);
});
