import path from 'node:path';
import type { Page } from '@playwright/test';

const PHOTO_PATH = path.join(import.meta.dirname, '../../assets/images/icon.png');

/** A string must be the whole accessible name. Screens below the top one are hidden from roles. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true }).first();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(page, name);
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).first().click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function chooseBrand(page: Page, brand: string) {
  await pressButton(page, /^(Brand|Deals in):/);
  await fillFields(page, { 'Search brands': brand });
  await getText(page, 'Popular').waitFor({ state: 'hidden' });
  await chooseOption(page, brand);
}

export async function checkSerial(page: Page, brand: string, serial: string) {
  await chooseBrand(page, brand);
  await fillFields(page, { 'Serial number': serial });
  await pressButton(page, 'Check for free');
}

export async function checkCode(page: Page, code: string) {
  await selectTab(page, 'Certificate');
  await fillFields(page, { 'Certificate code': code });
  await pressButton(page, 'Check for free');
}

export async function addPhoto(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(PHOTO_PATH);
}
