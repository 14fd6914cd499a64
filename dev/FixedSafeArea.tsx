import type { ReactElement, ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const SYSTEM_BAR_INSETS = { top: 47, bottom: 28, left: 0, right: 0 };
const ZERO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

interface FixedSafeAreaProps {
  width: number;
  height: number;
  hasSystemBars: boolean;
  children: ReactNode;
}

/** Replaces SafeAreaProvider, which overwrites its initial metrics in a browser. */
export function FixedSafeArea({
  width,
  height,
  hasSystemBars,
  children,
}: FixedSafeAreaProps): ReactElement {
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={hasSystemBars ? SYSTEM_BAR_INSETS : ZERO_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
