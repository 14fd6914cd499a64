import { loadContent } from '../../src/services/content/loadContent';
import type { Database } from '../../src/services/database/Database';
import { addFavorite } from '../../src/services/database/favorites';
import { savePreferences } from '../../src/services/database/preferences';
import { prepareDatabase } from '../../src/services/database/prepareDatabase';
import { saveReflection } from '../../src/services/database/reflections';
import type { Content, ScaleKind } from '../../src/utils/content';
import { createCompletedAssessment, createOpenAssessment, DEFAULT_MEAN, type Means } from './seed';

const MS_PER_DAY = 86_400_000;

const MIXED_MEANS: Means = {
  autonomy: 3.75,
  task_significance: 4.25,
  cognitive_demands: 3.25,
  emotional_demands: 2,
  rest_breaks: 2.25,
  time_pressure: 4.5,
  interruptions: 4,
  working_hours: 2.75,
  colleague_support: 4.75,
  supervisor_support: 3.25,
  recognition: 2.75,
  interpersonal_conflict: 1,
  incivility: 1.5,
  work_equipment: 4,
  ambient_conditions: 3.5,
  physical_demands: 1.75,
  psychological_detachment: 1.75,
  self_efficacy: 3.75,
};

type Seeder = (database: Database, content: Content) => Promise<unknown>;

function createOpenSeeder(responseCount: number, means = MIXED_MEANS): Seeder {
  return (database, content) => createOpenAssessment(database, content, { responseCount, means });
}

function createCompletedSeeder(getMean: (kind: ScaleKind) => number): Seeder {
  return (database, content) => {
    const means = Object.fromEntries(content.scales.map(({ id, kind }) => [id, getMean(kind)]));
    return createCompletedAssessment(database, content, { means });
  };
}

/** Returns means that drift away from MIXED_MEANS as `age` grows from 0. */
function createEarlierMeans({ scales }: Content, age: number): Means {
  return Object.fromEntries(
    scales.map(({ id }, index) => {
      const drift =
        0.6 * (Math.sin(index) - Math.sin(index + age * 0.9)) + 0.3 * Math.sin(index * age);
      const mean = Math.round(((MIXED_MEANS[id] ?? DEFAULT_MEAN) + drift) * 4) / 4;
      return [id, Math.min(Math.max(mean, 1), 5)];
    }),
  );
}

export function createHistorySeeder(assessmentCount: number, intervalDays: number): Seeder {
  return async (database, content) => {
    let latestId = '';
    for (let age = assessmentCount - 1; age >= 0; age--) {
      latestId = await createCompletedAssessment(database, content, {
        means: createEarlierMeans(content, age),
        date: new Date(Date.now() - age * intervalDays * MS_PER_DAY),
      });
    }
    const reflection = {
      blockId: 'work_organization',
      text: 'Worst on Mondays, when the weekend’s requests arrive all at once.',
    };
    await saveReflection(database, latestId, reflection, new Date());
    await addFavorite(database, 'plan_your_day', new Date());
  };
}

/** The seeder of each demo scenario. Null leaves the database as on a fresh install. */
export const SCENARIOS = {
  freshInstall: null,
  notStarted: async () => {},
  halfAnswered: createOpenSeeder(24),
  neutralBlock: createOpenSeeder(16, {}),
  allAnswered: createOpenSeeder(88),
  completed: createHistorySeeder(1, 0),
  noDevelopmentField: createCompletedSeeder(kind => (kind === 'resource' ? 4 : 2.75)),
  noBufferZone: createCompletedSeeder(kind => (kind === 'resource' ? 2.75 : 4)),
  allNeutral: createCompletedSeeder(() => 3),
  twoOnOneDay: createHistorySeeder(2, 0.01),
  yearOfHistory: createHistorySeeder(4, 91),
  fiveYearsOfHistory: createHistorySeeder(60, 30),
} satisfies Record<string, Seeder | null>;

export type ScenarioName = keyof typeof SCENARIOS;

export async function seedDatabase(database: Database, seeder: Seeder | null): Promise<void> {
  await prepareDatabase(database);
  if (seeder) {
    await savePreferences(database, { hasSeenWelcome: true });
    await seeder(database, await loadContent('en'));
  }
}
