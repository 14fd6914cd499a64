import { act, fireEvent, screen, within } from '@testing-library/react-native';

import en from '../../assets/strings/en.json';
import type { Responses } from '../../src/utils/assessment';
import { getById, type Item } from '../../src/utils/content';
import { content } from './content';

type TextMatch = string | RegExp;

const FLUSH_TASK_COUNT = 8;

/**
 * Lets queued writes, and the reads and renders that follow them, finish. The database resolves in
 * microtasks and the query client notifies in one task each, so this is independent of CPU speed.
 */
export async function flushUpdates(): Promise<void> {
  for (let taskIndex = 0; taskIndex < FLUSH_TASK_COUNT; taskIndex++) {
    await act(() => new Promise<void>(resolve => setTimeout(resolve, 0)));
  }
}

/** Waits until the control is enabled, presses it, and waits for the immediate effects. */
export async function pressControl(name: TextMatch, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export async function typeText(label: TextMatch, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses a button of the open sheet, which may share its name with one on the screen. */
export async function pressInSheet(title: string, name: TextMatch, role = 'button'): Promise<void> {
  const [sheet] = await screen.findAllByLabelText(title);
  fireEvent.press(within(sheet!).getByRole(role, { name }));
  await flushUpdates();
}

export async function openTab(name: keyof typeof en.tabs): Promise<void> {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
  await flushUpdates();
}

export async function openInfoRow(name: string): Promise<void> {
  await openTab('Info');
  await pressControl(name);
}

export async function openScale(scaleId: string): Promise<void> {
  const { name, kind } = getById(content.scales, scaleId);
  await openTab('Results');
  await pressControl(en.kind[kind].plural, 'radio');
  await pressControl(new RegExp(`^${name}:`));
}

export async function openMeasure(measureId: string): Promise<void> {
  const { scaleIds, title } = getById(content.measures, measureId);
  await openScale(scaleIds[0]!);
  await pressControl(title);
}

/** Answers each item on screen in turn, and presses Next or Finish. */
export async function answerItems(items: Item[], responses: Responses): Promise<void> {
  for (const item of items) {
    await screen.findByText(item.text);
    await pressControl(en.questionnaire.options[responses[item.id]!], 'radio');
    await pressControl(/^(Next|Finish)$/);
  }
}
