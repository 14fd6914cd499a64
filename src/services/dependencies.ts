import { createContext, type ComponentType, type Ref } from 'react';
import type { HostInstance, StyleProp, ViewStyle } from 'react-native';

import type { IntakeClient } from './api/intakeClient';
import type { Database } from './database/Database';
import { useRequiredContext } from './useRequiredContext';

export interface Server {
  intakeClient: IntakeClient;
  /** A clip's URL is `${mediaBaseUrl}/${mediaRef}`. */
  mediaBaseUrl: string;
  operatorName: string;
  privacyPolicyUrl: string;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code, in upper case. */
  regionCode: string;
}

/** A gradient from left to right. */
export interface LinearGradientProps {
  colors: [start: string, end: string];
  style: StyleProp<ViewStyle>;
}

export interface MediaViewHandle {
  seek(positionSeconds: number): void;
}

export interface MediaViewProps {
  ref: Ref<MediaViewHandle>;
  uri: string;
  type: 'audio' | 'video';
  paused: boolean;
  style: StyleProp<ViewStyle>;
  onLoad(): void;
  onProgress(positionSeconds: number): void;
  onBuffer(isBuffering: boolean): void;
  /** The system paused playback, for example for a call or unplugged headphones. */
  onInterrupt(): void;
  /** The user resumed playback from the lock screen. */
  onResume(): void;
  onEnd(): void;
  onError(): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Dependencies {
  openDatabase(): Promise<Database>;
  /** Null in a build without a configured server: sharing and clips are then unavailable. */
  server: Server | null;
  networkMonitor: { isConnected(): Promise<boolean> };
  haptics: { playSelection(): void };
  clock: { now(): Date };
  getDeviceLocale(): DeviceLocale;
  /** A hook that returns the system's text size, where 1 is the default. */
  useFontScale(): number;
  splashScreen: { hide(): void };
  screenReader: { focus(element: HostInstance): void; announce(message: string): void };
  /** Themes what the system draws: the keyboard, system bars and text selection menus. */
  applyAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** True on a phone. Without the native animation module, requesting it logs a warning. */
  hasNativeAnimationDriver: boolean;
  LinearGradient: ComponentType<LinearGradientProps>;
  MediaView: ComponentType<MediaViewProps>;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
