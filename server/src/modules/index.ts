import { accountModule } from './account/routes';
import { aiChatModule } from './aiChat/routes';
import { appointmentsModule } from './appointments/routes';
import { authModule } from './auth/routes';
import { callsModule } from './calls/routes';
import { careLinksModule } from './careLinks/routes';
import { communityModule } from './community/routes';
import { drugsModule } from './drugs/routes';
import { healthModule } from './health/routes';
import { importsModule } from './imports/routes';
import { moderationModule } from './moderation/routes';
import { messagesModule } from './messages/routes';
import { notificationsModule } from './notifications/routes';
import { passkeysModule } from './passkeys/routes';
import { patientsModule } from './patients/routes';
import { profileModule } from './profile/routes';
import { reportModule } from './report/routes';
import type { ServerModule } from './serverModule';
import { syncModule } from './sync/routes';
import { voiceModule } from './voice/routes';

export const serverModules: ServerModule[] = [
  // Express tries the routes in order, and sync is the most frequent request.
  syncModule,
  accountModule,
  aiChatModule,
  appointmentsModule,
  authModule,
  callsModule,
  careLinksModule,
  communityModule,
  drugsModule,
  healthModule,
  importsModule,
  moderationModule,
  messagesModule,
  notificationsModule,
  passkeysModule,
  patientsModule,
  profileModule,
  reportModule,
  voiceModule,
];
