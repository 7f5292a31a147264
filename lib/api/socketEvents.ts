import type {
  AppointmentChange,
  CallCandidate,
  CallDescription,
  CallEnd,
  CallEndResult,
  CallMedia,
  CallReference,
  CallState,
  CareLink,
  Message,
  PushPayload,
  ReadMessagesRequest,
  ReadReceipt,
  SendMessageRequest,
} from './generated';

/** The payload of each event that the server emits. */
export interface ServerEvents {
  'appointment:changed': AppointmentChange;
  'call:state': CallState;
  'call:offer': CallDescription;
  'call:answer': CallDescription;
  'call:ice': CallCandidate;
  'call:end': CallEnd;
  'call:replaced': CallReference;
  'careLink:changed': CareLink;
  'message:new': Message;
  'message:read': ReadReceipt;
  'push:new': PushPayload;
}

/** The payload and acknowledgement of each event that the app emits. */
export interface ClientEvents {
  'call:join': { payload: CallMedia; response: null };
  'call:media': { payload: CallMedia; response: null };
  'call:offer': { payload: CallDescription; response: null };
  'call:answer': { payload: CallDescription; response: null };
  'call:ice': { payload: CallCandidate; response: null };
  'call:end': { payload: CallReference; response: CallEndResult };
  'message:send': { payload: SendMessageRequest; response: Message };
  'message:read': { payload: ReadMessagesRequest; response: null };
}
