import type { Locator, Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import de from '../../assets/strings/de.json';
import en from '../../assets/strings/en.json';
import { FAULT_STORAGE_KEY, type Fault } from '../../dev/browser/faults';
import type { ScenarioName } from '../../dev/scenarios/scenarios';
import { CONTENT_BY_LANGUAGE } from '../../dev/testing/content';
import { MOTION_DURATION_MS } from '../../src/components/theme/tokens';
import { getById, type Content } from '../../src/utils/content';
import type { Language } from '../../src/utils/preferences';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview by the labels that a user of one language sees. */
export class AppPage {
  private constructor(
    readonly page: Page,
    readonly t: TFunction,
    readonly content: Content,
  ) {}

  static async create(page: Page, language: Language): Promise<AppPage> {
    const t = await createInstance().init({
      lng: language,
      resources: { en: { translation: en }, de: { translation: de } },
      interpolation: { escapeValue: false },
    });
    return new AppPage(page, t, CONTENT_BY_LANGUAGE[language]);
  }

  async launch(
    scenario: ScenarioName,
    { hasSystemBars = false, fontScale = 1 } = {},
  ): Promise<void> {
    const systemBars = hasSystemBars ? '&systemBars' : '';
    await this.page.goto(`/?scenario=${scenario}&fontScale=${fontScale}${systemBars}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  async setFault(fault: Fault): Promise<void> {
    await this.page.evaluate(entry => sessionStorage.setItem(entry.key, entry.fault), {
      key: FAULT_STORAGE_KEY,
      fault,
    });
  }

  async reloadWithFault(fault: Fault): Promise<void> {
    await this.setFault(fault);
    await this.page.reload();
  }

  /** Returns the first visible element of `role` whose name contains `name`. */
  findByRole(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  findByText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  press(name: string | RegExp, role?: Role): Promise<void> {
    return this.findByRole(name, role).click();
  }

  openTab(name: keyof typeof en.tabs): Promise<void> {
    return this.press(this.t(`tabs.${name}`), 'tab');
  }

  goBack(): Promise<void> {
    return this.press(new RegExp(`^(${this.t('common.back')}|${this.t('common.close')})$`));
  }

  openBlock(blockId: string): Promise<void> {
    return this.press(new RegExp(`^${getById(this.content.blocks, blockId).title}`));
  }

  async openScale(scaleId: string): Promise<void> {
    const scale = getById(this.content.scales, scaleId);
    await this.openTab('Results');
    await this.press(this.t(`kind.${scale.kind}.plural`), 'radio');
    await this.press(new RegExp(`^${scale.name}:`));
  }

  async openMeasure(measureId: string): Promise<void> {
    const { scaleIds, title } = getById(this.content.measures, measureId);
    await this.openScale(scaleIds[0]!);
    await this.press(title);
  }

  async openInfoRow(name: string): Promise<void> {
    await this.openTab('Info');
    await this.press(name);
  }

  openAssessmentPicker(): Promise<void> {
    return this.press(this.t('results.pickLabel', { date: '' }));
  }

  async selectAssessment(index: number): Promise<void> {
    await this.openAssessmentPicker();
    const option = this.page.getByRole('dialog').getByRole('radio').nth(index);
    await option.waitFor();
    // A rising sheet would move the option away between the press and the release.
    await this.waitForAnimations();
    await option.click();
  }

  /** JavaScript drives the preview's animations, so the browser has no event for their end. */
  waitForAnimations(): Promise<void> {
    return this.page.waitForTimeout(3 * MOTION_DURATION_MS);
  }

  async openShare(): Promise<void> {
    await this.openTab('Results');
    await this.press(new RegExp(`^${this.t('results.share')}$`));
  }

  consentToResearch(): Promise<void> {
    return this.press(this.t('share.research.consent'), 'switch');
  }

  async consentToCompany(orgCode: string, teamCode: string): Promise<void> {
    await this.press(this.t('share.company.consent'), 'switch');
    await this.findByRole(this.t('share.orgCode.label'), 'textbox').fill(orgCode);
    await this.findByRole(this.t('share.teamCode.label'), 'textbox').fill(teamCode);
  }

  sendSubmissions(): Promise<void> {
    return this.press(new RegExp(`^${this.t('share.send')}$`));
  }
}
