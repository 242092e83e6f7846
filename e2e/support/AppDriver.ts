import { expect, type Page } from '@playwright/test';
import { password as testPassword } from '../../dev/test-accounts.json';

/** Operates the preview as a user does. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getByRole(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getByText(text: string | RegExp) {
    const isOnScreen = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(isOnScreen).filter({ visible: true });
  }

  getInput(label: string) {
    return this.getByRole('textbox', label);
  }

  pressButton(name: string | RegExp) {
    return this.getByRole('button', name).click();
  }

  chooseOption(name: string | RegExp) {
    return this.getByRole('radio', name).click();
  }

  openTab(name: string) {
    return this.getByRole('tab', name).click();
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  denyCamera() {
    return this.page.evaluate(() => localStorage.setItem('preview:isCameraDenied', 'true'));
  }

  async submitSignIn({ email, password = testPassword }) {
    await this.getInput('Email').fill(email);
    await this.getInput('Password').fill(password);
    await this.pressButton('Sign in');
  }

  async signIn(user) {
    await this.page.goto('/');
    await this.submitSignIn(user);
    await expect(this.getByRole('tab', 'Account')).toBeVisible();
  }

  /** Holds a barcode in front of the open scanner. Without `text`, it is the sample pallet label. */
  async presentBarcode(text?: string) {
    await expect(this.getByRole('button', 'Read the sample label')).toBeVisible();
    await this.page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('preview:scan', { detail })),
      text,
    );
  }

  async takePhotos(photoCount: number) {
    await this.pressButton('Camera');
    for (let index = 0; index < photoCount; index++) {
      await this.pressButton('Take a photo');
    }
    await this.pressButton('Done');
  }

  /** Files a "Damaged pallet" report from Home. */
  async fileReport({ reference = '', photoCount = 0 } = {}) {
    await this.pressButton('Damaged pallet');
    await this.getInput('Reference').fill(reference);
    await this.chooseOption('Crushed');
    if (photoCount > 0) {
      await this.takePhotos(photoCount);
    }
    await this.pressButton('Save report');
    await expect(this.getByRole('heading', 'What happened?')).toBeVisible();
  }
}
