import path from 'node:path';
import type { Page } from '@playwright/test';
import { fillFields, pressButton, selectTab } from '../support/actions.js';
import type { AppOptions } from '../support/fixtures.js';

export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

/** A button's name, a tab, field values by label, or any other action. */
export type Step =
  | string
  | RegExp
  | { tab: string }
  | { fields: Record<string, string> }
  | ((page: Page) => Promise<unknown>);

export interface Scene extends AppOptions {
  name: string;
  /** Changes the sample data before the app opens. */
  sql?: string;
  steps: Step[];
  /** The API path that the last step loads. It adds the loading, error and offline screenshots. */
  dataPath?: RegExp;
  /** `dataPath` returns a list. It adds the empty screenshot. */
  isList?: boolean;
}

export async function runSteps(page: Page, steps: Step[]) {
  for (const step of steps) {
    if (typeof step === 'string' || step instanceof RegExp) await pressButton(page, step);
    else if (typeof step === 'function') await step(page);
    else if ('tab' in step) await selectTab(page, step.tab);
    else await fillFields(page, step.fields);
  }
}
