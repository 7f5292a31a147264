import { z } from 'zod';
import { defineClientEvent } from '../../realtime/events';
import type { ServerModule } from '../serverModule';
import { disconnectSocket } from './presence';
import { defineRelayedEvent } from './relay';
import {
  callCandidateSchema,
  callDescriptionSchema,
  callEndResultSchema,
  callMediaSchema,
  callReferenceSchema,
  callReplacedEvent,
  callStateEvent,
} from './schemas';
import { endCall, joinCall, updateCallMedia } from './service';
import { ANSWERER_ROLE, OFFERER_ROLE } from './state';

export const callsModule: ServerModule = {
  routes: [],
  clientEvents: [
    defineClientEvent({ name: 'call:join', payload: callMediaSchema, response: z.void(), handle: joinCall }),
    defineClientEvent({
      name: 'call:media',
      payload: callMediaSchema,
      response: z.void(),
      handle: updateCallMedia,
    }),
    defineClientEvent({
      name: 'call:end',
      payload: callReferenceSchema,
      response: callEndResultSchema,
      handle: endCall,
    }),
    defineRelayedEvent('call:offer', callDescriptionSchema, [OFFERER_ROLE]),
    defineRelayedEvent('call:answer', callDescriptionSchema, [ANSWERER_ROLE]),
    defineRelayedEvent('call:ice', callCandidateSchema, [OFFERER_ROLE, ANSWERER_ROLE]),
  ],
  serverEvents: [callStateEvent, callReplacedEvent],
  handleDisconnect: (context, user) => disconnectSocket(context, user.socketId),
};
