import assert from 'node:assert/strict';

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { ApiError } from '../../mobile/src/api/client';
import type { SyncRequest } from '../../mobile/src/api/schema';
import { getCorrectedTime, updateDeviceState } from '../../mobile/src/database/deviceState';
import type { LibraryAsset } from '../../mobile/src/domain/assets';
import { startSession } from '../../mobile/src/services/account/session';
import { countPendingRecords } from '../../mobile/src/services/sync/syncRecords';
import { getTripDetail } from '../../mobile/src/services/trips/getTripDetail';
import { refreshTrip } from '../../mobile/src/services/trips/refreshTrip';
import { RecordStore } from '../fakeApi/recordStore';
import { createRandom, type Random } from '../samples/drawing/random';
import { getLiveData, getLiveRecords, syncPhones } from '../testing/testAccounts';
import { COLOSSEUM, createTestAsset, EIFFEL_TOWER, TREVI_FOUNTAIN } from '../testing/testAssets';
import { createTestContext, type TestContext } from '../testing/testContext';
import { makeRandomEdit } from './edits';
import { type ClockState, ExpectedState } from './expectedState';

const PHONE_COUNT = 3;
const STEP_COUNT = 80;
/** Small, so that most pulls have several pages and can break off between them. */
const PAGE_SIZE = 5;
const YEAR_MS = 365 * millisecondsInDay;
const CLOCK_ERRORS_MS = [0, millisecondsInHour, -millisecondsInHour, 5 * YEAR_MS, -5 * YEAR_MS];
const ACCOUNT = { userId: 'user', username: 'traveller', proUntil: null, lastSyncAt: null };

/** Ten stops of two photos. Each library starts with three of them and gains the others. */
const ASSETS_BY_STOP: LibraryAsset[][] = range(10).map(stopIndex => {
  const arrivedAt = Date.parse('2026-05-10T06:00Z') + stopIndex * 10 * millisecondsInHour;
  const location = [EIFFEL_TOWER, COLOSSEUM, TREVI_FOUNTAIN][stopIndex % 3];
  return [arrivedAt, arrivedAt + millisecondsInMinute].map(takenAt =>
    createTestAsset(new Date(takenAt).toISOString(), location),
  );
});

interface SimulatedPhone extends TestContext {
  clockErrorMs: number;
  isOffline: boolean;
}

function getClockState(stampErrorMs: number): ClockState {
  if (Math.abs(stampErrorMs) <= millisecondsInMinute) {
    return 'correct';
  }
  return stampErrorMs > 0 ? 'ahead' : 'behind';
}

/** Three phones with the app's real services and databases, on one account and a virtual clock. */
export class SyncSimulation {
  private readonly random: Random;
  private readonly server = new RecordStore(PAGE_SIZE);
  private readonly expectedState = new ExpectedState();
  private readonly phones: SimulatedPhone[] = [];
  private trueTime = Date.parse('2026-06-01');
  private editCount = 0;

  constructor(seed: number) {
    this.random = createRandom(seed);
  }

  /** Rejects unless all phones end in the expected state. */
  async run(): Promise<void> {
    const getRealTime = Date.now;
    try {
      for (const index of range(PHONE_COUNT)) {
        this.phones.push(await this.createPhone(`phone-${index}`));
      }
      for (let step = 0; step < STEP_COUNT; step += 1) {
        await this.runStep(this.random.pickItem(this.phones));
      }
      await this.assertConvergence();
    } finally {
      Date.now = getRealTime;
      await Promise.all(this.phones.map(phone => phone.device.dispose()));
    }
  }

  private drawChance(probability: number): boolean {
    return this.random.getNumber(0, 1) < probability;
  }

  private switchClock(phone: SimulatedPhone): void {
    Date.now = () => this.trueTime + phone.clockErrorMs;
  }

  private async createPhone(deviceId: string): Promise<SimulatedPhone> {
    const clockErrorMs = this.random.pickItem(CLOCK_ERRORS_MS);
    const context = await createTestContext({ assets: ASSETS_BY_STOP.slice(0, 3).flat() });
    const phone = { ...context, clockErrorMs, isOffline: false };
    phone.api.defaults.adapter = request => this.sendUnreliably(phone, request);
    await updateDeviceState(phone.database, { deviceId });
    await startSession(phone, { token: deviceId, account: ACCOUNT });
    return phone;
  }

  private async sendRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const body = JSON.parse(request.data as string) as SyncRequest;
    this.trueTime += Math.round(this.random.getNumber(10, 2000));
    const data = JSON.stringify(this.server.exchangeRecords(body, new Date(this.trueTime)));
    this.trueTime += Math.round(this.random.getNumber(10, 2000));
    return { data, status: 200, statusText: 'OK', headers: {}, config: request };
  }

  private async sendUnreliably(
    phone: SimulatedPhone,
    request: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (phone.isOffline || this.drawChance(0.05)) {
      throw new AxiosError('The request was lost');
    }
    const response = await this.sendRequest(request);
    if (this.drawChance(0.15)) {
      await this.makeEdit(phone);
    }
    if (this.drawChance(0.1)) {
      throw new AxiosError('The reply was lost');
    }
    return response;
  }

  private async makeEdit(phone: SimulatedPhone): Promise<void> {
    this.trueTime += millisecondsInMinute;
    this.editCount += 1;
    const stampErrorMs = (await getCorrectedTime(phone.database)) - this.trueTime;
    const before = await getLiveRecords(phone);
    const isRescan = await makeRandomEdit({
      phone,
      random: this.random,
      text: `Edit ${this.editCount}`,
    });
    this.expectedState.addChange(before, await getLiveRecords(phone), {
      isRescan,
      phoneIndex: this.phones.indexOf(phone),
      clock: getClockState(stampErrorMs),
    });
  }

  private async runStep(phone: SimulatedPhone): Promise<void> {
    this.switchClock(phone);
    if (this.drawChance(0.02)) {
      phone.clockErrorMs = this.random.pickItem(CLOCK_ERRORS_MS);
    }
    if (this.drawChance(phone.isOffline ? 0.2 : 0.07)) {
      phone.isOffline = !phone.isOffline;
    }
    if (this.drawChance(0.2)) {
      const { photoLibrary } = phone.device;
      photoLibrary.setAssets(ASSETS_BY_STOP.flat().slice(0, photoLibrary.getAssets().length + 2));
    }
    if (this.drawChance(0.55)) {
      await this.makeEdit(phone);
    } else {
      await syncPhones(phone).catch((error: Error) => assert(error instanceof ApiError, error));
    }
  }

  private async assertConvergence(): Promise<void> {
    // The first round pushes everything, and the second pulls what the later phones pushed.
    for (const phone of [...this.phones, ...this.phones]) {
      this.switchClock(phone);
      phone.api.defaults.adapter = request => this.sendRequest(request);
      await syncPhones(phone);
    }
    const expectedData = this.expectedState.getSnapshot(await getLiveData(this.phones[0]));
    for (const phone of this.phones) {
      const data = await getLiveData(phone);
      for (const key of Object.keys({ ...expectedData, ...data })) {
        assert.deepEqual({ key, data: data[key] }, { key, data: expectedData[key] });
      }
      await assertCurrentTotals(phone);
      assert.equal(await countPendingRecords(phone.database), 0);
    }
  }
}

/** A pull refreshes only the stops that it changed, which must equal a refresh of everything. */
async function assertCurrentTotals({ database }: TestContext): Promise<void> {
  for (const { id } of await database.selectFrom('trips').select('id').execute()) {
    const detail = await getTripDetail(database, id);
    await refreshTrip(database, id);
    assert.deepEqual(detail, await getTripDetail(database, id));
  }
}
