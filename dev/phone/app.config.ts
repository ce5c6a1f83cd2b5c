// Expo compiles this file alone; tsx lets it import the root's config.
import 'tsx/cjs';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { createExpoConfig } from '../../app.config';

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
  // The Maps keys are in the root's .env, where Expo does not look.
  const settings = join(projectRoot, '../../.env');
  if (existsSync(settings)) process.loadEnvFile(settings);
  return createExpoConfig({
    name: 'Kitna Dev',
    appId: 'com.kitna.dev',
    schemes: ['kitna-dev'],
    assets: '../../assets',
    needs: [],
  });
};
