import type { Page } from '@playwright/test';

import type { PermissionName } from '../../dev/fakes/photoLibrary';
import { type PhoneSettings, SETTINGS_STORAGE_KEY } from '../../dev/preview/controls';
import { DEVICE_PATH } from '../../dev/preview/routes';
import type { LibraryAsset } from '../../mobile/src/domain/assets';
import type { CalendarDate } from '../../mobile/src/domain/time';
import { readShareSheet, type SharedContent } from './shareSheet';
import { replaceAssetId, type TestAsset, toLibraryAssets } from './testAssets';

const ASSETS_PATH = `${DEVICE_PATH}/assets`;
const STARTUP_TIMEOUT_MS = 90_000;

export interface PhoneOptions extends Partial<PhoneSettings> {
  /** A deep link, such as `/trips/new`. */
  path?: string;
  /** Replaces the sample library. */
  library?: TestAsset[];
  /** Gives the same photos other ids, as on a second phone. */
  assetIdPrefix?: string;
}

/** Drives what surrounds the app. Every change survives a reload. */
export class Phone {
  /** Null while the phone has the unchanged sample library. */
  private customAssets: LibraryAsset[] | null = null;
  private testAssetCount = 0;

  constructor(readonly page: Page) {}

  /** Starts the app for the first time. */
  async open(options: PhoneOptions = {}): Promise<void> {
    const { path = '/', library, assetIdPrefix, ...settings } = options;
    if (library) await this.serveAssets(await this.createAssets(library));
    if (assetIdPrefix) {
      const assets = await this.getAssets();
      await this.serveAssets(assets.map(asset => replaceAssetId(asset, assetIdPrefix + asset.id)));
    }
    await this.page.addInitScript(
      ([key, json]) => localStorage.setItem(key, localStorage.getItem(key) ?? json),
      [SETTINGS_STORAGE_KEY, JSON.stringify(settings)],
    );
    await this.restart(path);
  }

  /** Starts the app again with its data, at `path` or on the current screen. */
  async restart(path = this.page.url()): Promise<void> {
    await this.page.goto(path);
    await this.waitForStartup();
  }

  async updateSettings(change: Partial<PhoneSettings>): Promise<void> {
    await this.waitForStartup();
    await this.page.evaluate(settings => window.phone.updateSettings(settings), change);
  }

  setPermission(permission: PermissionName): Promise<void> {
    return this.updateSettings({ permission });
  }

  /** Cuts the app off from the backend. Photos and files stay readable, as on a phone. */
  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({ isOffline });
  }

  setWifi(hasWifi: boolean): Promise<void> {
    return this.updateSettings({ hasWifi });
  }

  async getAssets(): Promise<LibraryAsset[]> {
    return this.customAssets ?? this.fetchSampleAssets();
  }

  /** Takes assets from `getAssets`. */
  async setAssets(assets: LibraryAsset[]): Promise<void> {
    await this.serveAssets(assets);
    await this.waitForStartup();
    await this.page.evaluate(() => window.phone.reloadLibrary());
  }

  async addAssets(testAssets: TestAsset[]): Promise<void> {
    await this.setAssets([...(await this.getAssets()), ...(await this.createAssets(testAssets))]);
  }

  async removeAssets(assetIds: string[]): Promise<void> {
    const removedIds = new Set(assetIds);
    await this.setAssets((await this.getAssets()).filter(asset => !removedIds.has(asset.id)));
  }

  /** Confirms `date` in the open date picker. */
  async pickDate(date: CalendarDate): Promise<void> {
    const picker = this.page.getByTestId('date-picker');
    await picker.getByRole('textbox', { name: 'Date' }).fill(date);
    await picker.getByRole('button', { name: 'Done' }).click();
  }

  /** Runs `openPicker`, and picks a file with `content` in the document picker that it opens. */
  async pickDocument(content: string | Buffer, openPicker: () => Promise<void>): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    const buffer = Buffer.from(content);
    await chooser.setFiles({ name: 'document', mimeType: 'application/octet-stream', buffer });
  }

  /** Waits for the share sheet, reads its content and closes it. */
  readShare(): Promise<SharedContent> {
    return readShareSheet(this.page);
  }

  private async waitForStartup(): Promise<void> {
    await this.page.waitForFunction(() => 'phone' in window, null, { timeout: STARTUP_TIMEOUT_MS });
  }

  private async fetchSampleAssets(): Promise<LibraryAsset[]> {
    const response = await this.page.request.get(ASSETS_PATH, { failOnStatusCode: true });
    return (await response.json()) as LibraryAsset[];
  }

  private async createAssets(testAssets: TestAsset[]): Promise<LibraryAsset[]> {
    const assets = toLibraryAssets(testAssets, await this.fetchSampleAssets(), this.testAssetCount);
    this.testAssetCount += assets.length;
    return assets;
  }

  private async serveAssets(assets: LibraryAsset[]): Promise<void> {
    // Routing disables the HTTP cache, so a phone with the sample library goes without it.
    if (this.customAssets === null) {
      await this.page.route(`**${ASSETS_PATH}`, route =>
        route.fulfill({ json: this.customAssets }),
      );
    }
    this.customAssets = assets;
  }
}
