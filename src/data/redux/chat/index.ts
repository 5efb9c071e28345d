import {chatActions} from './slice';

export * from './selectors';
export {
  loadOlderMessages,
  removeMessage,
  reportContent,
  sendMessage,
} from './thunks';

export const {discardMessage, markChatRead, retryMessage} = chatActions;
