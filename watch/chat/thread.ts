import {v7 as createUuid} from 'uuid';

import {unwrapResponse} from 'data/api/client';
import {getErrorText} from 'data/api/errorText';
import type {ChatMessage, RoundSnapshot} from 'data/api/types';

import {memberClient, publicClient} from '../api';
import type {LoadStatus} from '../feed';
import {readSetting, writeSetting} from '../storage';

export type OutgoingMessage = {
  id: string;
  authorName: string;
  text: string;
  /** Why the last attempt failed. Absent while it is being sent. */
  errorText?: string;
};

/** A round's messages as this page knows them. Calls `onChange` after each change. */
export class ChatThread {
  loadStatus: LoadStatus = 'loading';
  /** Oldest first. */
  outgoing: OutgoingMessage[] = [];
  nextBefore: number | null = null;
  private joinedName: string | null = null;
  private readonly messagesById = new Map<string, ChatMessage>();

  constructor(
    private readonly round: Pick<RoundSnapshot, 'id' | 'code'>,
    private readonly onChange: () => void,
  ) {}

  /** Newest first, without removed messages. */
  getMessages(): ChatMessage[] {
    return [...this.messagesById.values()]
      .filter(message => !message.isRemoved)
      .sort((a, b) => b.sequence - a.sequence);
  }

  isOwn(message: ChatMessage): boolean {
    return message.authorId === readSetting(`memberId.${this.round.id}`);
  }

  addMessages(messages: ChatMessage[]): void {
    for (const message of messages) {
      if (!this.messagesById.get(message.id)?.isRemoved) {
        this.messagesById.set(message.id, message);
      }
    }
    this.outgoing = this.outgoing.filter(({id}) => !this.messagesById.has(id));
    this.onChange();
  }

  /** Replaces the history with its latest page, keeping what arrives meanwhile. */
  async loadLatestPage(): Promise<void> {
    const staleMessages = this.getMessages();
    try {
      const page = await this.fetchPage();
      staleMessages
        .filter(({id}) => !this.messagesById.get(id)?.isRemoved)
        .forEach(({id}) => this.messagesById.delete(id));
      this.loadStatus = 'loaded';
      this.nextBefore = page.nextBefore;
      this.addMessages(page.messages);
    } catch {
      this.loadStatus = 'failed';
      this.onChange();
    }
  }

  async loadOlderPage(before: number): Promise<void> {
    const page = await this.fetchPage(before);
    this.nextBefore = page.nextBefore;
    this.addMessages(page.messages);
  }

  sendMessage(authorName: string, text: string): void {
    const message = {id: createUuid(), authorName, text};
    this.outgoing.push(message);
    void this.deliverMessage(message);
  }

  async deliverMessage(message: OutgoingMessage): Promise<void> {
    message.errorText = undefined;
    this.onChange();
    try {
      this.addMessages([await this.postMessage(message)]);
    } catch (error) {
      this.joinedName = null;
      message.errorText = getErrorText(error);
      this.onChange();
    }
  }

  discardMessage(message: OutgoingMessage): void {
    this.outgoing = this.outgoing.filter(other => other !== message);
    this.onChange();
  }

  private fetchPage(before?: number) {
    return unwrapResponse(
      publicClient.GET('/rounds/{code}/chat', {
        params: {path: {code: this.round.code}, query: {before}},
      }),
    );
  }

  private async joinAsViewer(displayName: string) {
    const {membership} = await unwrapResponse(
      memberClient.POST('/rounds/{code}/join', {
        params: {path: {code: this.round.code}},
        body: {displayName},
      }),
    );
    writeSetting(`memberId.${this.round.id}`, membership?.id ?? null);
    this.joinedName = displayName;
  }

  private async postMessage({id, authorName, text}: OutgoingMessage) {
    if (this.joinedName !== authorName) {
      await this.joinAsViewer(authorName);
    }
    return unwrapResponse(
      memberClient.POST('/rounds/{roundId}/chat', {
        params: {path: {roundId: this.round.id}},
        body: {id, text},
      }),
    );
  }
}
