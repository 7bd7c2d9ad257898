export { blockOf, directChatId, seatOf, seatsIn, storeChatId, teamChatId } from './chats';
export * from './limits';
export { reportReasonField } from './moderation';
export * from './names';
export * from './notices';
export { answersFor, MAX_NOTE_LETTERS, requestRecipients } from './quick-requests';
export * from './tables';
