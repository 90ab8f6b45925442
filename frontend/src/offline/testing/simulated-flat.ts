import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@flatmate/backend/testing';
import { addDays, dayAt } from '@flatmate/core';
import { createWriter } from '../writer';
import { isRefusal } from '../transport';
import { Phone, type Fate } from './phone';

const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const TIME_ZONE = 'Europe/London';

const FAULTS: Record<string, Fate> = {
  dropped: { arrivals: [] },
  'answer lost': { answerDelay: Infinity },
  'delayed past the timeout': { arrivals: [40 * SECOND] },
  'answered slowly': { answerDelay: 8 * SECOND },
  repeated: { arrivals: [20, 25 * SECOND] },
  'server error': { failure: 500 },
};

/** Twelve flatmates who use the app over a bad network, and a record of what they meant to do. */
export class SimulatedFlat {
  phones: Phone[] = [];
  faultRate = 0.2;
  counts: Record<string, number> = {};
  /** The first answer to each idempotency key. */
  accepted = new Map();
  refusedKeys = new Set();
  /** Every queued action and every save of a form, with how its phone saw it end. */
  intents = [];
  /** Flatmates who were added by name, and the account that each became. */
  claims = new Map<string, string | null>();

  constructor(
    private server,
    private timeline,
    private seed: number,
  ) {}

  random = () =>
    (this.seed = (this.seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  below = (limit) => Math.floor(this.random() * limit);
  pick = (list) => list[this.below(list.length)];
  count = (what) => void (this.counts[what] = (this.counts[what] ?? 0) + 1);
  today = () => dayAt(this.timeline.now(), TIME_ZONE);

  get admin() {
    return this.phones[0].member;
  }

  async moveIn() {
    const names = [...'ABCDEFGHIJK'];
    const { members } = await this.server.createFlat(names, {
      timeZone: TIME_ZONE,
    });
    this.phones = members.map((member) => this.phoneFor(member));
    const ids = [...members.map(({ id }) => id), await this.addByName()];
    for (const [index, frequency] of [
      'daily',
      'daily',
      'weekly',
      'weekly',
      'weekly',
      'monthly',
    ].entries()) {
      await this.admin.post('/chores', {
        title: `Chore ${index}`,
        xpValue: 5 + index,
        frequency,
        dueDay: this.today(),
        rotation: [...ids.slice(index), ...ids.slice(0, index)],
      });
    }
  }

  phoneFor(member) {
    const phone = new Phone(this.timeline, member);
    phone.fateOf = () => {
      this.count('requests');
      if (this.random() >= this.faultRate) {
        return { arrivals: [5 + this.below(300)] };
      }
      const fault = this.pick(Object.keys(FAULTS));
      this.count(`requests: ${fault}`);
      return FAULTS[fault];
    };
    phone.onAccepted = (request, answer) => {
      const key = request.idempotencyKey;
      if (key === undefined || this.accepted.has(key)) return;
      this.accepted.set(key, { ...request, answer, userId: member.id });
      // Stands in for the live channel.
      for (const { client, isAirplaneMode } of this.phones) {
        if (!isAirplaneMode) client?.syncer.noteRevision(Infinity);
      }
    };
    phone.onRefused = ({ idempotencyKey }) =>
      this.refusedKeys.add(idempotencyKey);
    return phone;
  }

  /** Some flatmates open the app at once, tap away, and have it killed whatever is under way. */
  async liveOneDay() {
    const dayEnd = this.timeline.time + 24 * 60 * MINUTE;
    await this.server.runDueWork();
    if (this.random() < 0.15) await this.someoneComesOrGoes();
    if (this.random() < 0.2) await this.someoneClaimsAName();
    if (this.random() < 0.2) await this.someoneGoesAway();
    if (this.random() < 0.05) await this.endSomeonesSession();
    for (const phone of this.phones) {
      if (this.random() < (phone.isAirplaneMode ? 0.4 : 0.08)) {
        phone.isAirplaneMode = !phone.isAirplaneMode;
      }
      if (phone.hasLeft && phone.storage.entries.size === 0) continue;
      if (this.random() > 0.4) continue;
      await this.open(phone);
      phone.client.syncer.setLive(!phone.isAirplaneMode && this.random() < 0.8);
      for (let taps = this.below(7); taps > 0; taps--) {
        this.timeline.schedule(() => this.tap(phone), this.below(50 * SECOND));
      }
      this.timeline.schedule(
        () => phone.kill(),
        30 * SECOND + this.below(MINUTE),
      );
    }
    await this.timeline.pass(dayEnd - this.timeline.time);
  }

  async open(phone) {
    if (phone.endings.splice(0).includes('session')) {
      await this.signIn(phone.member);
    }
    this.count('app starts');
    await phone.open();
  }

  async signIn(member) {
    const { email } = member;
    member.token = (
      await this.server.stranger.post('/auth/login', {
        email,
        password: PASSWORD,
      })
    ).token;
  }

  /** For what the simulation does without a phone. */
  async signedIn(member) {
    if ((await member.send('GET', '/me')).status === 401) {
      await this.signIn(member);
    }
    return member;
  }

  async endSomeonesSession() {
    await this.pick(this.phones).member.send('POST', '/auth/logout');
    this.count('sessions ended');
  }

  async addByName() {
    const { userId } = await this.admin.post(
      `/flats/${this.admin.flatId}/members`,
      { displayName: 'By name' },
    );
    this.claims.set(userId, null);
    this.count('members added by name');
    return userId;
  }

  /** While expenses that name them may still be on their way. */
  async someoneClaimsAName() {
    const [as] = [...this.claims].find(([, account]) => account === null) ?? [];
    if (as === undefined) return;
    const { flat } = await (await this.signedIn(this.admin)).sync();
    const member = await this.server.signUp('Claimer');
    member.flatId = (
      await member.post('/flats/join', { code: flat.inviteCode, as })
    ).id;
    this.claims.set(as, member.id);
    this.phones.push(this.phoneFor(member));
    this.count('names claimed');
  }

  async someoneGoesAway() {
    const { member } = this.pick(this.phones.filter(({ hasLeft }) => !hasLeft));
    const from = addDays(this.today(), this.below(10) - 3);
    await (
      await this.signedIn(member)
    ).post('/absences', { from, to: addDays(from, this.below(14)) });
    this.count('absences');
  }

  /** In the place of `phone`'s owner: they themselves, someone new, or someone known only by name. */
  async someoneMovesIn(phone, flat) {
    const who = this.pick(['returning', 'new', 'by name']);
    if (who !== 'returning') this.phones.splice(this.phones.indexOf(phone), 1);
    if (who === 'by name') return this.addByName();
    if (who === 'new') {
      this.phones.push(this.phoneFor(await this.server.signUp('New')));
    }
    const arriving = who === 'new' ? this.phones.at(-1) : phone;
    await (await this.signedIn(arriving.member)).join(flat);
    arriving.hasLeft = false;
    this.count('members joined or returned');
    return arriving.member.id;
  }

  async someoneComesOrGoes() {
    const admin = await this.signedIn(this.admin);
    const phone =
      this.phones.find(({ hasLeft }) => hasLeft) ??
      this.pick(this.phones.slice(1));
    const { flat, chores } = await admin.sync();
    if (phone.hasLeft) {
      return admin.post('/chores/add-to-rotations', {
        userId: await this.someoneMovesIn(phone, flat),
        choreIds: chores
          .filter(({ assignment }) => assignment === 'rotation')
          .map(({ id }) => id),
      });
    }
    const by = this.random() < 0.5 ? admin : await this.signedIn(phone.member);
    await by.delete(
      `/flats/${flat.id}/members/${phone.member.id}?confirm=true`,
    );
    phone.hasLeft = true;
    this.count('members left or removed');
    // What a leaver had not sent is rightly lost with the flat.
    for (const intent of this.intents) {
      intent.isForfeit ||= intent.phone === phone;
    }
  }

  async tap(phone) {
    const view = phone.client?.view.get();
    if (!view) return;
    const myId = phone.member.id;
    const unbought = view.shopping.filter(({ boughtBy }) => boughtBy === null);
    const bought = view.shopping.filter(({ boughtBy }) => boughtBy !== null);
    const mine = bought.filter(({ boughtBy }) => boughtBy === myId);
    const due = view.chores.filter(
      ({ dueDay }) => dueDay <= addDays(this.today(), 1),
    );
    const queue = (kind, payload) =>
      this.note(phone, phone.client.enqueue(kind, payload));
    const tappedAt = this.timeline.now().toISOString();
    const tick = () =>
      queue('tickItem', { id: this.pick(unbought).id, tappedAt });
    const options = [
      () =>
        queue('addItem', {
          id: randomUUID(),
          name: `Item ${this.intents.length}`,
        }),
      () => this.spend(phone, view),
      unbought.length > 0 && tick,
      unbought.length > 10 && tick,
      mine.length > 0 &&
        this.random() < 0.3 &&
        (() => queue('untickItem', { id: this.pick(mine).id })),
      bought.length > 15 &&
        (() => queue('clearBought', { itemIds: bought.map(({ id }) => id) })),
      due.length > 0 &&
        (() => this.note(phone, phone.complete(this.pick(due)))),
      view.ledger.plan.length > 0 &&
        this.random() < 0.3 &&
        (() => this.settle(phone, view)),
    ];
    await this.pick(options.filter(Boolean))();
  }

  async note(phone, enqueuing) {
    const { id } = await enqueuing;
    this.intents.push({ phone, key: id, isForfeit: phone.hasLeft });
    this.count('queued actions');
  }

  spend(phone, { members }) {
    const active = members.filter(({ status }) => status === 'active');
    const sharing = active.filter(
      ({ userId }) => userId === phone.member.id || this.random() < 0.7,
    );
    this.save(phone, '/expenses', {
      description: `Expense ${this.intents.length}`,
      amountMinor: 1 + this.below(20_000),
      payerId: phone.member.id,
      date: this.today(),
      splitMethod: this.pick(['equal', 'shares']),
      participants: sharing.map(({ userId }) => ({
        userId,
        weight: 1 + this.below(5),
      })),
    });
  }

  settle(phone, { ledger }) {
    const line = ledger.plan.find(({ fromId }) => fromId === phone.member.id);
    if (line) this.save(phone, '/settlements', { ...line, date: this.today() });
  }

  /** Presses Save, and "Try again" up to three times while the app is open. */
  save(phone, path, body) {
    const intent = { phone, body, isSaved: false };
    this.intents.push(intent);
    const agree = async () => true;
    const write = createWriter({
      send: phone.send,
      newId: randomUUID,
      askToGoOn: agree,
      askToSaveAnother: agree,
    });
    void (async () => {
      for (
        let tries = 0;
        tries < 4 && phone.client && !intent.isSaved;
        tries++
      ) {
        try {
          await write({ method: 'POST', path, body });
          intent.isSaved = true;
        } catch (error) {
          if (isRefusal(error)) return;
        }
      }
    })();
  }

  /** The network heals, and everyone opens the app. */
  async comeToRest() {
    this.faultRate = 0;
    await this.server.runDueWork();
    for (const phone of this.phones) {
      phone.isAirplaneMode = false;
      await this.signedIn(phone.member);
      await this.open(phone);
      phone.client.syncer.setLive(true);
    }
    await this.timeline.pass(5 * MINUTE);
  }
}
