import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * Grants INTERNET to Android debug builds, which load their code from Metro. The main manifest
 * blocks it, and a build type's manifest takes precedence over the main one.
 */
export const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
