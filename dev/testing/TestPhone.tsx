import { render, screen } from '@testing-library/react-native';
import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '../../src/App';
import type { Database } from '../../src/services/database/Database';
import { savePreferences } from '../../src/services/database/preferences';
import type { Dependencies, MediaViewProps } from '../../src/services/dependencies';
import { FixedSafeArea } from '../FixedSafeArea';
import { createLocalServer } from '../localServer';
import { createCompletedAssessment, createOpenAssessment, type Means } from '../scenarios/seed';
import { content } from './content';
import { createTestDatabase, injectWriteFailures } from './testDatabase';

/** The whole app on real SQLite, with controllable fakes for everything native. */
export class TestPhone {
  now = new Date(2027, 0, 10, 9, 30);
  isConnected = true;
  languageTags = ['en-GB'];
  regionCode = 'GB';
  /** Null leaves the build without a server. */
  serverUrl: string | null = null;
  failsToOpen = false;
  failsToRead = false;
  /** Decides for each write of the app whether it fails. */
  shouldFailWrite: () => boolean = () => false;
  /** Writes wait for this promise. */
  writeBarrier: Promise<void> = Promise.resolve();

  readonly haptics = { playSelection: jest.fn() };
  readonly splashScreen = { hide: jest.fn() };
  readonly screenReader = { focus: jest.fn(), announce: jest.fn() };
  readonly applyAppearance = jest.fn();
  readonly seek = jest.fn();

  private constructor(readonly database: Database) {}

  static async createFresh(): Promise<TestPhone> {
    return new TestPhone(await createTestDatabase());
  }

  /** Returns a phone whose user has passed Welcome. */
  static async create(): Promise<TestPhone> {
    const phone = await TestPhone.createFresh();
    await savePreferences(phone.database, { hasSeenWelcome: true });
    return phone;
  }

  seedOpenAssessment(responseCount: number, means?: Means): Promise<string> {
    return createOpenAssessment(this.database, content, { responseCount, means, date: this.now });
  }

  seedCompletedAssessment(means?: Means, date = this.now): Promise<string> {
    return createCompletedAssessment(this.database, content, { means, date });
  }

  advanceClock(durationMs: number): void {
    this.now = new Date(this.now.getTime() + durationMs);
  }

  async launch(): Promise<void> {
    render(
      <FixedSafeArea width={390} height={844} hasSystemBars>
        <App dependencies={this.createDependencies()} />
      </FixedSafeArea>,
    );
    await screen.findAllByRole('heading');
  }

  /** Remounts the app, which discards its in-memory state and keeps the database. */
  async restart(): Promise<void> {
    screen.unmount();
    await this.launch();
  }

  private async openDatabase(): Promise<Database> {
    if (this.failsToOpen) {
      throw new Error('simulated open failure');
    }
    return {
      query: (sql, parameters) =>
        this.failsToRead
          ? Promise.reject(new Error('simulated read failure'))
          : this.database.query(sql, parameters),
      executeBatch: async statements => {
        await this.writeBarrier;
        return injectWriteFailures(this.database, this.shouldFailWrite).executeBatch(statements);
      },
    };
  }

  private createDependencies(): Dependencies {
    const { seek, serverUrl } = this;
    function FakeMediaView({ ref, ...props }: MediaViewProps): ReactElement {
      useImperativeHandle(ref, () => ({ seek }));
      return <View testID="media" {...props} />;
    }
    return {
      openDatabase: () => this.openDatabase(),
      server: serverUrl === null ? null : createLocalServer(serverUrl),
      networkMonitor: { isConnected: async () => this.isConnected },
      haptics: this.haptics,
      clock: { now: () => this.now },
      getDeviceLocale: () => ({ languageTags: this.languageTags, regionCode: this.regionCode }),
      useFontScale: () => 1,
      splashScreen: this.splashScreen,
      screenReader: this.screenReader,
      applyAppearance: this.applyAppearance,
      hasNativeAnimationDriver: false,
      LinearGradient: props => <View testID="gradient" {...props} />,
      MediaView: FakeMediaView,
    };
  }
}
