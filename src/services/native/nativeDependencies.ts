import type { Dependencies, Server } from '../dependencies';
import { applyAppearance } from './appearance';
import { openDatabase } from './database';
import { getDeviceLocale } from './deviceLocale';
import { haptics } from './haptics';
import { LinearGradient } from './LinearGradient';
import { MediaView } from './MediaView';
import { createNetworkMonitor } from './networkMonitor';
import { screenReader } from './screenReader';
import { splashScreen } from './splashScreen';
import { useFontScale } from './useFontScale';

export function createNativeDependencies(server: Server | null): Dependencies {
  return {
    openDatabase,
    server,
    networkMonitor: createNetworkMonitor(),
    haptics,
    clock: { now: () => new Date() },
    getDeviceLocale,
    useFontScale,
    splashScreen,
    screenReader,
    applyAppearance,
    hasNativeAnimationDriver: true,
    LinearGradient,
    MediaView,
  };
}
