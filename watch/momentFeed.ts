import {unwrapResponse} from 'data/api/client';
import type {Schemas} from 'data/api/types';

import {publicClient} from './api';
import type {LoadStatus} from './feed';

type Moment = Schemas['Moment'];

/** A round's Moments: the fetched pages, with the socket's events on top. */
export class MomentFeed {
  loadStatus: LoadStatus = 'loading';
  private fetchedMoments: Moment[] = [];
  private nextBefore: number | null = null;
  private events: Schemas['MomentEvent'][] = [];

  constructor(
    private readonly code: string,
    private readonly onChange: () => void,
  ) {}

  get hasOlderPage(): boolean {
    return this.nextBefore !== null;
  }

  /** Newest first. */
  getMoments(): Moment[] {
    const momentsById = new Map<string, Moment | null>([
      ...this.fetchedMoments.map(moment => [moment.id, moment] as const),
      ...this.events.map(({momentId, moment}) => [momentId, moment] as const),
    ]);
    return [...momentsById.values()]
      .filter(moment => moment !== null)
      .sort((first, second) => second.sequence - first.sequence);
  }

  applyEvent(event: Schemas['MomentEvent']): void {
    this.events.push(event);
    this.onChange();
  }

  async loadLatestPage(): Promise<void> {
    // The page includes the events that came before the request, but maybe not later ones.
    const earlierEvents = new Set(this.events);
    try {
      const page = await this.fetchPage();
      this.fetchedMoments = page.moments;
      this.nextBefore = page.nextBefore;
      this.events = this.events.filter(event => !earlierEvents.has(event));
      this.loadStatus = 'loaded';
    } catch {
      this.loadStatus = 'failed';
    }
    this.onChange();
  }

  async loadOlderPage(): Promise<void> {
    const page = await this.fetchPage(this.nextBefore ?? undefined);
    this.fetchedMoments.push(...page.moments);
    this.nextBefore = page.nextBefore;
    this.onChange();
  }

  private fetchPage(before?: number) {
    return unwrapResponse(
      publicClient.GET('/rounds/{code}/moments', {
        params: {path: {code: this.code}, query: {before}},
      }),
    );
  }
}
